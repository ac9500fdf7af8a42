import { mapsApi, tileAt } from '@lamppost/core';
import { createClient } from '../server/client';
import type { DevServer } from '../server/devServer';
import { DEMO_HOME } from './people';

const STREET_ZOOM = 16;
const AROUND = [-1, 0, 1];

/** A worker takes seconds to load the map, which a visitor would spend looking at a blank one. */
export async function drawHomeTiles(server: DevServer): Promise<void> {
  const { call, send } = createClient(server);
  const { edition } = await call(mapsApi.area);
  const { z, x, y } = tileAt(DEMO_HOME, STREET_ZOOM);
  const tiles = AROUND.flatMap((east) => AROUND.map((south) => ({ x: x + east, y: y + south })));
  await Promise.all(
    tiles.map((tile) => send(mapsApi.tile, { params: { edition, scheme: 'light', z, ...tile } })),
  );
}
