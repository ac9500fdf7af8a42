import { pointsPerUnit, type Point, type Shapes } from '../osm/shapeFormat';
import { widthOfText } from './fonts';
import { chainsOf, stepsAlong } from './streetChains';
import {
  LINE_KINDS,
  LINE_STYLES,
  PLACE_STYLES,
  RIVER_NAME,
  STREET_NAME,
  type TextStyle,
} from './style';

// All lengths are in points.
const STEP = 6;
const MAX_BEND = 3;
const CELL = 10;
const REPEAT_DISTANCE = 260;

/** Centered on its point, which counts from the world's corner at the label's zoom. */
export interface Label extends Point {
  text: string;
  style: TextStyle;
  width: number;
  angle: number;
}

function* placeCandidates({ places }: Shapes, zoom: number): Generator<Label> {
  const scale = pointsPerUnit(zoom);
  for (const [kind, { text: style, minZoom, maxZoom }] of Object.entries(PLACE_STYLES)) {
    if (zoom < minZoom || zoom > maxZoom) continue;
    for (const { name, x, y } of places.filter((place) => place.kind === kind)) {
      yield {
        text: name,
        style,
        width: widthOfText(name, style),
        x: x * scale,
        y: y * scale,
        angle: 0,
      };
    }
  }
}

/** Where upright text lies on these steps, if they are straight enough. */
function baselineOf(steps: Point[]): (Point & { angle: number }) | undefined {
  const [first, last] = [steps[0], steps.at(-1)];
  if (!first || !last) return undefined;
  const angle = Math.atan((last.y - first.y) / (last.x - first.x));
  const isStraight = steps.every(
    ({ x, y }) =>
      Math.abs((y - first.y) * Math.cos(angle) - (x - first.x) * Math.sin(angle)) <= MAX_BEND,
  );
  return isStraight ? { x: (first.x + last.x) / 2, y: (first.y + last.y) / 2, angle } : undefined;
}

/** Every spot where the name fits, from the street's middle outward. */
function* spotsAlong(steps: Point[], text: string, style: TextStyle): Generator<Label> {
  const width = widthOfText(text, style);
  const span = Math.ceil(width / STEP);
  const lastStart = steps.length - span;
  for (let turn = 0; turn <= lastStart; turn++) {
    const start = Math.floor(lastStart / 2) + Math.ceil(turn / 2) * (turn % 2 === 0 ? -1 : 1);
    const baseline = baselineOf(steps.slice(start, start + span));
    if (baseline) yield { text, style, width, ...baseline };
  }
}

function* streetCandidates({ lines }: Shapes, zoom: number): Generator<Label> {
  for (const kind of LINE_KINDS.toReversed()) {
    if (zoom < (LINE_STYLES[kind].namedFromZoom ?? Infinity)) continue;
    const streets = chainsOf(
      lines.filter((line) => line.kind === kind),
      pointsPerUnit(zoom),
    )
      .map(({ name, points }) => ({ name, steps: stepsAlong(points, STEP) }))
      .sort((one, other) => other.steps.length - one.steps.length);
    for (const { name, steps } of streets)
      yield* spotsAlong(steps, name, kind === 'river' ? RIVER_NAME : STREET_NAME);
  }
}

/** The grid cells along a label's middle, and within `reach` cells of those. */
function cellsUnder({ x, y, width, angle }: Label, reach: number): number[] {
  const cells: number[] = [];
  for (let along = -width / 2; along < width / 2 + STEP; along += STEP) {
    const column = Math.floor((x + along * Math.cos(angle)) / CELL);
    const row = Math.floor((y + along * Math.sin(angle)) / CELL);
    for (let across = -reach; across <= reach; across++) {
      for (let down = -reach; down <= reach; down++)
        cells.push((column + across) * 2 ** 26 + row + down);
    }
  }
  return cells;
}

/** Placed for the whole area at once, so that a name runs on across the edges of tiles. */
export function placeLabels(shapes: Shapes, zoom: number): Label[] {
  const taken = new Set<number>();
  const byText = new Map<string, Label[]>();
  for (const candidates of [placeCandidates, streetCandidates]) {
    for (const label of candidates(shapes, zoom)) {
      const namesakes = byText.get(label.text) ?? [];
      if (namesakes.some(({ x, y }) => Math.hypot(x - label.x, y - label.y) < REPEAT_DISTANCE))
        continue;
      if (cellsUnder(label, 0).some((cell) => taken.has(cell))) continue;
      for (const cell of cellsUnder(label, 2)) taken.add(cell);
      byText.set(label.text, [...namesakes, label]);
    }
  }
  return [...byText.values()].flat();
}
