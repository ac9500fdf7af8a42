import { metersBetween, movedBy } from '@lamppost/core';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../testing/testServer';
import { travel } from '../../waypoints';
import { replay } from '../replay';

const north = (meters) => movedBy({ lat: 46, lon: 8 }, 0, meters);

test('a replay leaves out the pause between segments, and shows only the masked route', async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const { publicRoute, ...figures } = await replay(server, [
    travel([north(0), north(1000)], 300),
    travel([north(1100), north(2300)], 300, 420_000),
  ]);

  expect(figures).toMatchObject({ distanceM: 2200, movingTimeS: 660, splitCount: 3 });
  expect(publicRoute).toHaveLength(2);
  const marks = publicRoute.flat().map(([lat, lon]) => metersBetween(north(0), { lat, lon }));
  expect(Math.min(...marks)).toBeGreaterThan(195);
  expect(Math.max(...marks)).toBeLessThan(2300 - 195);
});
