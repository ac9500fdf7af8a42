import { toMercator, type LatLon } from '@lamppost/core';
import { piecesOf, type Extract } from './extract';
import { lineKindOf, placeKindOf, surfaceKindOf } from './kinds';
import { WORLD_UNITS, type Shapes } from './shapeFormat';
import { surfacesOf } from './surfaces';

function project(points: LatLon[]): number[] {
  return points
    .map(toMercator)
    .flatMap(({ x, y }) => [Math.round(x * WORLD_UNITS), Math.round(y * WORLD_UNITS)]);
}

function surfaceShapes(extract: Extract): Shapes['surfaces'] {
  return surfacesOf(extract, (tags) => surfaceKindOf(tags) !== undefined)
    .reverse()
    .flatMap(({ tags, polygons }) => {
      const kind = surfaceKindOf(tags);
      return kind ? polygons.map((rings) => ({ kind, rings: rings.map(project) })) : [];
    });
}

function lineShapes(extract: Extract): Shapes['lines'] {
  return [...extract.ways.values()].flatMap((way) => {
    const kind = way.tags && lineKindOf(way.tags);
    if (!kind) return [];
    return piecesOf(way, extract).map((piece) => ({
      kind,
      name: way.tags?.name,
      course: project(piece),
    }));
  });
}

function placeShapes({ nodes }: Extract): Shapes['places'] {
  const places: Shapes['places'] = [];
  for (const node of nodes.values()) {
    const kind = node.tags && placeKindOf(node.tags);
    if (!kind || !node.tags?.name) continue;
    const [x = 0, y = 0] = project([node]);
    places.push({ kind, name: node.tags.name, x, y });
  }
  return places;
}

export function shapesOf(extract: Extract): Shapes {
  return {
    surfaces: surfaceShapes(extract),
    lines: lineShapes(extract),
    places: placeShapes(extract),
  };
}
