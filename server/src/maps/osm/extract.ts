import { readFile } from 'node:fs/promises';
import { inflateSync } from 'node:zlib';
import type { LatLon } from '@lamppost/core';
import { OSMTransform, parse } from 'osm-pbf-parser-node';

const KEYS = [
  'admin_level',
  'amenity',
  'area',
  'boundary',
  'building',
  'footway',
  'highway',
  'landuse',
  'leisure',
  'name',
  'natural',
  'place',
  'railway',
  'tunnel',
  'type',
  'waterway',
] as const;

export type Tags = Partial<Record<(typeof KEYS)[number], string>>;

interface OsmNode extends LatLon {
  type: 'node';
  id: number;
  tags?: Tags;
}

export interface OsmWay {
  type: 'way';
  id: number;
  refs: number[];
  tags?: Tags;
}

export interface OsmRelation {
  type: 'relation';
  id: number;
  members: { type: string; ref: number; role: string }[];
  tags?: Tags;
}

export interface Extract {
  nodes: Map<number, OsmNode>;
  ways: Map<number, OsmWay>;
  relations: OsmRelation[];
}

async function* elementsOf(content: Buffer): AsyncGenerator<(OsmNode | OsmWay | OsmRelation)[]> {
  const withTags = { node: ['name', 'place'], way: [...KEYS], relation: [...KEYS] };
  const blocks = new OSMTransform({ writeRaw: true, withTags });
  // The parser throws while it is written to, which inside a pipe nobody could catch.
  blocks.end(content);
  for await (const block of blocks) {
    if (Buffer.isBuffer(block))
      yield parse(inflateSync(block), blocks) as (OsmNode | OsmWay | OsmRelation)[];
  }
}

export async function readExtract(file: string): Promise<Extract> {
  const content = await readFile(file);
  if (!content.subarray(0, 32).includes('OSMHeader')) {
    throw new Error('It is not an OpenStreetMap extract in the .osm.pbf format.');
  }

  const extract: Extract = { nodes: new Map(), ways: new Map(), relations: [] };
  try {
    for await (const elements of elementsOf(content)) {
      for (const element of elements) {
        if (element.type === 'node') extract.nodes.set(element.id, element);
        else if (element.type === 'way') extract.ways.set(element.id, element);
        else extract.relations.push(element);
      }
    }
  } catch (cause) {
    throw new Error('It is damaged or cut short. Download it again.', { cause });
  }
  return extract;
}

/** A way's nodes, in several pieces if it leaves the extract and comes back. */
export function piecesOf({ refs }: OsmWay, { nodes }: Extract): OsmNode[][] {
  const pieces: OsmNode[][] = [[]];
  for (const ref of refs) {
    const node = nodes.get(ref);
    if (node) pieces.at(-1)?.push(node);
    else pieces.push([]);
  }
  return pieces.filter((piece) => piece.length > 1);
}
