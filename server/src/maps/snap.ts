import type { LatLon } from '@lamppost/core';
import type { Context } from '../platform/context';

export function snapToStreets(_ctx: Context, line: LatLon[]): Promise<LatLon[]> {
  return Promise.resolve(line);
}
