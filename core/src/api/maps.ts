import { z } from 'zod';
import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from '../maps/tiles';
import { binary, defineRoute } from './route';

const mapAreaSchema = z.object({
  edition: z.string().describe('Part of each tile’s address. It changes when the tiles do.'),
  bounds: z.object({ south: z.number(), west: z.number(), north: z.number(), east: z.number() }),
});
export type MapArea = z.infer<typeof mapAreaSchema>;

const tileIndex = z.coerce
  .number<number>()
  .int()
  .min(0)
  .max(2 ** MAX_TILE_ZOOM);

export const mapsApi = {
  area: defineRoute({
    method: 'GET',
    path: '/map',
    summary: 'The area that this server has a map of.',
    access: 'public',
    response: mapAreaSchema,
  }),
  tile: defineRoute({
    method: 'GET',
    path: '/map/tiles/:edition/:scheme/:z/:x/:y',
    summary: 'A map tile as a 512 px PNG, blank outside the area. © OpenStreetMap contributors.',
    access: 'public',
    params: z.object({
      edition: z.string().regex(/^[\w-]{1,40}$/),
      scheme: z.enum(['light', 'dark']),
      z: z.coerce.number<number>().int().min(MIN_TILE_ZOOM).max(MAX_TILE_ZOOM),
      x: tileIndex,
      y: tileIndex,
    }),
    response: binary,
  }),
};
