import { pointsOf, type LineShape, type Point } from '../osm/shapeFormat';

export interface Chain {
  name: string;
  points: Point[];
}

const endKey = (name: string, point: Point | undefined): string =>
  `${name}/${point?.x ?? ''}/${point?.y ?? ''}`;

/** Joins the ways of a street, most of which are too short to carry its name alone. */
export function chainsOf(lines: LineShape[], scale: number): Chain[] {
  const loose = new Set(
    lines.flatMap(({ name, course }) => (name ? { name, points: pointsOf(course, scale) } : [])),
  );
  const byEnd = new Map<string, Chain[]>();
  for (const way of loose) {
    for (const end of [way.points[0], way.points.at(-1)]) {
      const key = endKey(way.name, end);
      byEnd.set(key, [...(byEnd.get(key) ?? []), way]);
    }
  }

  function extend({ name, points }: Chain): void {
    for (;;) {
      const key = endKey(name, points.at(-1));
      const next = byEnd.get(key)?.find((way) => loose.has(way));
      if (!next) return;
      loose.delete(next);
      const onward = endKey(name, next.points[0]) === key ? next.points : next.points.toReversed();
      points.push(...onward.slice(1));
    }
  }

  const chains: Chain[] = [];
  for (const chain of loose) {
    loose.delete(chain);
    extend(chain);
    chain.points.reverse();
    extend(chain);
    chains.push(chain);
  }
  return chains;
}

/** Points at even steps along a line. */
export function stepsAlong(points: Point[], step: number): Point[] {
  const steps: Point[] = [];
  let ahead = 0;
  points.forEach((to, index) => {
    const from = points[index - 1] ?? to;
    const length = Math.hypot(to.x - from.x, to.y - from.y);
    for (; ahead < length; ahead += step) {
      const fraction = ahead / length;
      steps.push({
        x: from.x + (to.x - from.x) * fraction,
        y: from.y + (to.y - from.y) * fraction,
      });
    }
    ahead -= length;
  });
  return steps;
}
