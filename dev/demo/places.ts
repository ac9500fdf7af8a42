import type { LatLon } from '@lamppost/core';
import type { DemoName } from './people';

export interface DemoStation extends LatLon {
  name: string;
  founder: DemoName;
}

const station = (name: string, founder: DemoName, lat: number, lon: number): DemoStation => ({
  name,
  founder,
  lat,
  lon,
});

/** Within check-in reach of `DEMO_HOME`. */
export const HOME_STATION = station('Städtle Corner', 'Jon Beck', 47.13933, 9.52158);

/** Nobody has run here this week. */
export const QUIET_STATION = station('Heiligkreuz', 'Paul Wanger', 47.13356, 9.5221);

export const OTHER_STATIONS = [
  station('Hintergass Vineyard', 'Nora Frick', 47.14437, 9.52055),
  station('Rheinpark Stadium', 'Mia Kaiser', 47.14009, 9.51115),
  station('Old Rhine Bridge', 'Tim Ospelt', 47.13229, 9.51279),
  station('Mühleholz Pool', 'Lina Marxer', 47.15344, 9.50586),
  station('Schaan Bahnhof', 'Noah Büchel', 47.16734, 9.50943),
  station('Triesen Village', 'Sara Nigg', 47.10747, 9.52746),
];
