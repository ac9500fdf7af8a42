import { metersBetween, movedBy, SECOND_MS, type LatLon } from '@lamppost/core';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { LocationAccess } from '@/src/devices/location';
import { useNow } from '@/src/hooks/useNow';
import { useServices } from '@/src/hooks/useServices';
import type { CachedStation } from '@/src/services/stations/stationCache';
import { useSessionState } from '@/src/store/accountStore';
import { DEMO_HOME } from '../../demo/people';
import { gpsControls } from '../standIns/location';
import { Action, PanelSection, Select } from './parts';
import { RunSection } from './RunSection';

const PLACES: CachedStation[] = [
  { id: 'home', name: 'Home, in Vaduz', ...DEMO_HOME },
  { id: 'balzers', name: 'Balzers, far from a station', lat: 47.0667, lon: 9.5025 },
  { id: 'brisbane', name: 'Brisbane, off the map', lat: -27.4698, lon: 153.0251 },
];

const NUDGE_M = 50;
const DIRECTIONS = { West: [-1, 0], North: [0, 1], South: [0, -1], East: [1, 0] } as const;

const ACCESS: Record<LocationAccess, string> = {
  undetermined: 'Not asked yet',
  granted: 'Allowed',
  approximate: 'Approximate only',
  denied: 'Denied',
  blocked: 'Denied for good',
  off: 'Location turned off',
};

/** The fixed places, and the stations that the app has seen so far. */
function usePlaces(): CachedStation[] {
  const { stationCache } = useServices();
  const accountId = useSessionState().account?.id;
  const [stations, setStations] = useState<CachedStation[]>([]);
  const now = useNow(2 * SECOND_MS);
  useEffect(() => {
    if (accountId) void stationCache.read(accountId).then((kept) => setStations(kept.stations));
  }, [stationCache, accountId, now]);
  return [...PLACES, ...stations.toSorted((a, b) => a.name.localeCompare(b.name))];
}

function PlaceSelect({ position }: { position: LatLon }): ReactNode {
  const places = usePlaces();
  const here = places.find((place) => metersBetween(place, position) < 1);
  const options: Record<string, string> = Object.fromEntries(
    places.map(({ id, name }) => [id, name]),
  );
  if (!here) options.elsewhere = `${position.lat.toFixed(4)}, ${position.lon.toFixed(4)}`;
  return (
    <Select
      label="Stand at"
      value={here?.id ?? 'elsewhere'}
      options={options}
      onChange={(chosen) => gpsControls.moveTo(places.find(({ id }) => id === chosen) ?? position)}
    />
  );
}

export function GpsSection(): ReactNode {
  const { position, access, signal } = useStore(gpsControls.state);
  return (
    <>
      <RunSection />
      <PanelSection title="Location">
        <PlaceSelect position={position} />
        <p>Move {NUDGE_M} m:</p>
        <div className="row">
          {Object.entries(DIRECTIONS).map(([name, [east, north]]) => (
            <Action
              key={name}
              onClick={() => gpsControls.moveTo(movedBy(position, east * NUDGE_M, north * NUDGE_M))}
            >
              {name}
            </Action>
          ))}
        </div>
        <Select
          label="Location access"
          value={access}
          options={ACCESS}
          onChange={gpsControls.setAccess}
        />
        <Select
          label="GPS signal"
          value={signal}
          options={{ good: 'Good', weak: 'Weak', lost: 'Lost' }}
          onChange={gpsControls.setSignal}
        />
      </PanelSection>
    </>
  );
}
