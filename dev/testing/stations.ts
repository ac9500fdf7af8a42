import {
  DAY_MS,
  stationsApi,
  type LatLon,
  type Leaderboard,
  type StationDetail,
} from '@lamppost/core';
import type { Client } from '../server/client';
import type { DevClock } from '../server/clock';

export function foundStation(
  runner: Client,
  name: string,
  { lat, lon }: LatLon,
): Promise<StationDetail> {
  return runner.call(stationsApi.found, { body: { name, lat, lon } });
}

export function stationSeenBy(viewer: Client, { id }: { id: string }): Promise<StationDetail> {
  return viewer.call(stationsApi.detail, { params: { id } });
}

export function boardSeenBy(
  viewer: Client,
  { id }: { id: string },
  query: { week?: string; cursor?: string } = {},
): Promise<Leaderboard> {
  return viewer.call(stationsApi.leaderboard, { params: { id }, query });
}

let sitesGiven = 0;

/** Each one lies over 10 km from all the others. */
export function freshSite(): LatLon {
  return { lat: 49 + sitesGiven++ / 10, lon: 10 };
}

/** Moves on to a Thursday, so that runs of the last hours share a week whenever a test is run. */
export function skipToMidweek({ clock }: { clock: DevClock }): void {
  const weekMs = 7 * DAY_MS;
  // 1970 began on a Thursday.
  clock.advance(weekMs - (clock.now() % weekMs));
}
