import type { LatLon } from '@lamppost/core';
import { streetLoop } from '../../demo/streets';
import type { DevServer } from '../devServer';

export function addStreetRoutes({ app }: DevServer): void {
  app.post<{ Body: { start: LatLon; distanceM: number; seed: number } }>(
    '/dev/streets',
    ({ body }) => streetLoop(body.start, body.distanceM, body.seed),
  );
}
