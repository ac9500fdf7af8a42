import { deflateSync } from 'node:zlib';
import { movedBy } from '@lamppost/core';

/** A position in the made-up town, in meters east and north of its corner in Brisbane. */
export const inTown = (eastM: number, northM: number) =>
  movedBy({ lat: -27.47, lon: 153.02 }, eastM, northM);

export const rectangle = (west: number, south: number, east: number, north: number) => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
  [west, south],
];

export interface Way {
  tags: Record<string, string>;
  corners: number[][];
}

const district = (name: string, level: string, corners: number[][]) => ({
  tags: { boundary: 'administrative', admin_level: level, name },
  corners,
});

export const TINY_TOWN: Way[] = [
  { tags: { highway: 'residential', name: 'Ring Road' }, corners: rectangle(0, 0, 1000, 1000) },
  { tags: { highway: 'footway' }, corners: rectangle(490, 490, 680, 600) },
  { tags: { leisure: 'track' }, corners: rectangle(497, 497, 673, 593) },
  district('Whole Town', '8', rectangle(-50, -50, 1050, 1050)),
  district('Old Quarter', '10', rectangle(-40, -40, 480, 480)),
  { tags: { place: 'neighbourhood', name: 'One Block' }, corners: rectangle(50, 50, 150, 150) },
];

// Just enough of protocol buffers for the .osm.pbf format.
const varint = (value: number) =>
  value < 128 ? [value] : [(value % 128) + 128, ...varint(Math.floor(value / 128))];
const signed = (value: number) => (value < 0 ? -2 * value - 1 : 2 * value);
const number = (field: number, value: number) => [...varint(field * 8), ...varint(value)];
const bytes = (field: number, content) => [
  ...varint(field * 8 + 2),
  ...varint(content.length),
  ...content,
];
const text = (field: number, value: string) => bytes(field, Buffer.from(value));
const packed = (field: number, values: number[]) => bytes(field, values.flatMap(varint));
const deltas = (field: number, values: number[]) =>
  packed(
    field,
    values.map((value, at) => signed(value - (values[at - 1] ?? 0))),
  );

function block(type: string, content: number[]) {
  const blob = [...number(2, content.length), ...bytes(3, deflateSync(Buffer.from(content)))];
  const header = [...text(1, type), ...number(3, blob.length)];
  return [0, 0, 0, header.length, ...header, ...blob];
}

export function encodeExtract(ways: Way[]) {
  const strings = ['', ...new Set(ways.flatMap(({ tags }) => Object.entries(tags).flat()))];
  const corners = new Map(
    ways.flatMap((way) =>
      way.corners.map(([east, north]) => [`${east},${north}`, inTown(east, north)]),
    ),
  );
  const names = [...corners.keys()];
  const nodes = [
    ...deltas(
      1,
      names.map((_, at) => at + 1),
    ),
    ...deltas(
      8,
      [...corners.values()].map(({ lat }) => Math.round(lat * 1e7)),
    ),
    ...deltas(
      9,
      [...corners.values()].map(({ lon }) => Math.round(lon * 1e7)),
    ),
  ];
  const encodedWays = ways.flatMap((way, at) =>
    bytes(3, [
      ...number(1, at + 1),
      ...packed(
        2,
        Object.keys(way.tags).map((key) => strings.indexOf(key)),
      ),
      ...packed(
        3,
        Object.values(way.tags).map((value) => strings.indexOf(value)),
      ),
      ...deltas(
        8,
        way.corners.map((corner) => names.indexOf(corner.join()) + 1),
      ),
    ]),
  );
  return Buffer.from([
    ...block('OSMHeader', [...text(4, 'OsmSchema-V0.6'), ...text(4, 'DenseNodes')]),
    ...block('OSMData', [
      ...bytes(
        1,
        strings.flatMap((value) => text(1, value)),
      ),
      ...bytes(2, bytes(2, nodes)),
      ...bytes(2, encodedWays),
    ]),
  ]);
}
