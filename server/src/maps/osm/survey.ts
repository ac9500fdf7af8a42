import path from 'node:path';
import { boundsOf, type Bounds } from '@lamppost/core';
import type { MultiPolygon } from 'geojson';
import { deriveOnce, replaceFile, type AreaFiles } from '../area/derived';
import { piecesOf, readExtract, type Extract } from './extract';
import { isNeighborhood, surfaceKindOf } from './kinds';
import { shapesOf } from './shapes';
import { surfacesOf, type Surface } from './surfaces';

/** Anything smaller is a housing block, whose name is close to an address. */
const MIN_NEIGHBORHOOD_M2 = 200_000;

/** The little that a server's main thread needs to know of an area. */
export interface Outline {
  bounds: Bounds;
  streetCount: number;
  /** Smallest first. */
  neighborhoods: { name: string; border: MultiPolygon }[];
}

function borderOf({ polygons }: Surface): MultiPolygon {
  const { west, south, east, north } = boundsOf(polygons.flat(2));
  const coordinates = polygons.map((rings) =>
    rings.map((ring) => ring.map(({ lat, lon }) => [lon, lat])),
  );
  return { type: 'MultiPolygon', bbox: [west, south, east, north], coordinates };
}

function outlineOf(extract: Extract): Outline {
  const streets = [...extract.ways.values()]
    .filter(({ tags }) => tags?.highway)
    .flatMap((way) => piecesOf(way, extract));
  if (streets.length === 0) throw new Error('It holds no streets.');
  const neighborhoods = surfacesOf(extract, isNeighborhood)
    .filter(({ squareMeters }) => squareMeters >= MIN_NEIGHBORHOOD_M2)
    .map((surface) => ({ name: surface.tags.name ?? '', border: borderOf(surface) }));
  return { bounds: boundsOf(streets.flat()), streetCount: streets.length, neighborhoods };
}

const sportsGroundsOf = (extract: Extract): MultiPolygon[] =>
  surfacesOf(extract, (tags) => surfaceKindOf(tags) === 'sport').map(borderOf);

/** Reads an extract once, into the files that naming, drawing and snapping work from. */
export function surveyArea(files: AreaFiles): Promise<void> {
  return deriveOnce(files, 'survey', async (folder) => {
    const extract = await readExtract(files.extract);
    const write = (name: string, value: unknown): Promise<void> =>
      replaceFile(path.join(folder, name), JSON.stringify(value));
    await write('outline.json', outlineOf(extract));
    await write('shapes.json', shapesOf(extract));
    await write('sportsGrounds.json', sportsGroundsOf(extract));
  });
}
