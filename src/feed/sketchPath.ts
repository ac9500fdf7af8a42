import { RADIANS_PER_DEGREE, wrapLongitude, type RouteSegments } from '@lamppost/core';

export interface SketchBox {
  width: number;
  height: number;
  margin: number;
}

function extentOf(values: number[]): { middle: number; size: number } {
  const least = values.reduce((one, other) => Math.min(one, other));
  const most = values.reduce((one, other) => Math.max(one, other));
  return { middle: (least + most) / 2, size: Math.max(most - least, Number.EPSILON) };
}

/** An SVG path of the route in its true proportions, north up, as large as fits in the box. */
export function sketchPath(route: RouteSegments, { width, height, margin }: SketchBox): string {
  const origin = route.flat()[0];
  if (!origin) return '';
  const squeeze = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const segments = route.map((segment) =>
    segment.map(({ lat, lon }) => ({
      x: wrapLongitude(lon - origin.lon) * squeeze,
      y: origin.lat - lat,
    })),
  );

  const across = extentOf(segments.flat().map(({ x }) => x));
  const down = extentOf(segments.flat().map(({ y }) => y));
  const scale = Math.min((width - 2 * margin) / across.size, (height - 2 * margin) / down.size);
  const place = ({ x, y }: { x: number; y: number }): string =>
    [width / 2 + (x - across.middle) * scale, height / 2 + (y - down.middle) * scale]
      .map((value) => value.toFixed(1))
      .join(' ');
  return segments.map((segment) => `M${segment.map(place).join('L')}`).join('');
}
