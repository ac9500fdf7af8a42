import { metersBetween, type LatLon } from '@lamppost/core';
import polyline from '@mapbox/polyline';
import { z } from 'zod';
import { traceAttributes } from './valhallaProcess';

const REQUEST = {
  costing: 'pedestrian',
  // The runner has been there, whatever the signs say.
  costing_options: {
    pedestrian: { ignore_access: true, ignore_oneways: true, max_hiking_difficulty: 6 },
  },
  shape_match: 'map_snap',
  filters: {
    action: 'include',
    attributes: [
      'shape',
      'edge.begin_shape_index',
      'edge.end_shape_index',
      'matched.point',
      'matched.edge_index',
    ],
  },
};

const traceSchema = z.object({
  shape: z
    .string()
    .transform((text) => polyline.decode(text, 6).map(([lat, lon]) => ({ lat, lon }))),
  edges: z.array(z.object({ begin_shape_index: z.number(), end_shape_index: z.number() })),
  matched_points: z.array(
    z.object({ lat: z.number(), lon: z.number(), edge_index: z.number().optional() }),
  ),
});
type Trace = z.output<typeof traceSchema>;

/** A matched point, which lies on the shape between the corner `after` and the next one. */
interface Foothold {
  point: LatLon;
  after: number;
}

/** Positions come rounded to a millionth of a degree. */
const ROUNDING_M = 0.5;

function liesBetween(point: LatLon, from: LatLon | undefined, to: LatLon | undefined): boolean {
  if (!from || !to) return false;
  return (
    metersBetween(from, point) + metersBetween(point, to) < metersBetween(from, to) + ROUNDING_M
  );
}

function footholdsOf({ shape, edges, matched_points }: Trace): (Foothold | undefined)[] {
  let reached = 0;
  return matched_points.map(({ edge_index = -1, ...point }) => {
    const edge = edges[edge_index];
    if (!edge) return undefined;
    for (
      let after = Math.max(reached, edge.begin_shape_index);
      after < edge.end_shape_index;
      after++
    ) {
      if (!liesBetween(point, shape[after], shape[after + 1])) continue;
      reached = after;
      return { point, after };
    }
    return undefined;
  });
}

function waysOf(trace: Trace): (LatLon[] | undefined)[] {
  const footholds = footholdsOf(trace);
  return footholds.slice(1).map((to, index) => {
    const from = footholds[index];
    return from && to && [from.point, ...trace.shape.slice(from.after + 1, to.after + 1), to.point];
  });
}

/** For each pair of consecutive points, the way along the streets between them, if there is one. */
export async function matchStreets(
  graphFolder: string,
  points: LatLon[],
): Promise<(LatLon[] | undefined)[]> {
  const shape = points.map(({ lat, lon }) => ({ lat, lon }));
  const answer = await traceAttributes(graphFolder, { ...REQUEST, shape });
  return answer ? waysOf(traceSchema.parse(answer)) : [];
}
