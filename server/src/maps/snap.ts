import { isInBounds, type LatLon } from '@lamppost/core';
import type { Context } from '../platform/context';
import { currentArea } from './area/currentArea';
import { snapLine } from './snapping/snapLine';

/** The line along the streets wherever it followed them. On any failure, the line itself. */
export async function snapToStreets(ctx: Context, line: LatLon[]): Promise<LatLon[]> {
  try {
    const { files, bounds } = await currentArea(ctx);
    if (!line.some((point) => isInBounds(point, bounds))) return line;
    return await snapLine(files, line);
  } catch (err) {
    ctx.log.warn({ err }, 'snapping failed');
    return line;
  }
}
