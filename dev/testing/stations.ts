import { stationsApi, type LatLon, type Leaderboard, type StationDetail } from '@lamppost/core';
import type { Client } from '../server/client';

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
