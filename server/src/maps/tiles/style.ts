import type { ColorScheme } from '@lamppost/core';
import type { LineKind, PlaceKind, SurfaceKind } from '../osm/kinds';

// Phones and proxies keep tiles for good: after a change here, raise DERIVED_FORMAT.

type Color = Record<ColorScheme, string>;

const color = (light: string, dark: string): Color => ({ light, dark });

const WATER = color('#B3D7EE', '#16304B');
const STREET = color('#FFFFFF', '#323B53');
const STREET_EDGE = color('#DDD6C8', '#121622');

export const SURFACE_STYLES: Record<SurfaceKind, { fill: Color; minZoom: number }> = {
  field: { fill: color('#E3EDD2', '#172329'), minZoom: 11 },
  wood: { fill: color('#CDE5BE', '#162B29'), minZoom: 0 },
  park: { fill: color('#D6EBC6', '#19302C'), minZoom: 11 },
  sport: { fill: color('#BFE0C0', '#1D3A33'), minZoom: 14 },
  water: { fill: WATER, minZoom: 0 },
  building: { fill: color('#E6E0D4', '#1F2638'), minZoom: 15 },
};

export interface LineStyle {
  stroke: Color;
  edge?: Color;
  /** In points, at zoom 16. */
  width: number;
  dash?: number[];
  minZoom: number;
  namedFromZoom?: number;
}

/** From the bottom up. */
export const LINE_STYLES: Record<LineKind, LineStyle> = {
  stream: { stroke: WATER, width: 2, minZoom: 13 },
  river: { stroke: WATER, width: 7, minZoom: 0, namedFromZoom: 14 },
  rail: { stroke: color('#C5C1BA', '#363D50'), width: 1.4, minZoom: 11 },
  path: {
    stroke: color('#B5A88D', '#525B73'),
    width: 1,
    dash: [3, 2],
    minZoom: 14,
    namedFromZoom: 17,
  },
  lane: { stroke: STREET, edge: STREET_EDGE, width: 2.2, minZoom: 15, namedFromZoom: 17 },
  street: { stroke: STREET, edge: STREET_EDGE, width: 4.6, minZoom: 12, namedFromZoom: 15 },
  through: { stroke: STREET, edge: STREET_EDGE, width: 6.2, minZoom: 10, namedFromZoom: 14 },
  main: {
    stroke: color('#FFEDBF', '#4D4A48'),
    edge: color('#E9D5A4', '#121622'),
    width: 7,
    minZoom: 0,
    namedFromZoom: 14,
  },
  motorway: {
    stroke: color('#F9DFAE', '#5A5245'),
    edge: color('#E2C48C', '#121622'),
    width: 6.5,
    minZoom: 0,
  },
};

export const LINE_KINDS = Object.keys(LINE_STYLES) as LineKind[];

export function widthAt({ width, dash }: LineStyle, zoom: number): number {
  return Math.max(0.7, width * (dash ? 1.25 : 1.5) ** (zoom - 16));
}

export interface TextStyle {
  fill: Color;
  size: number;
  face: 'Figtree_500Medium' | 'Figtree_700Bold';
}

export const STREET_NAME: TextStyle = {
  fill: color('#4F5568', '#A5ACC0'),
  size: 11,
  face: 'Figtree_500Medium',
};
export const RIVER_NAME: TextStyle = { ...STREET_NAME, fill: color('#35648A', '#86B2DC') };

const placeName = (size: number): TextStyle => ({
  fill: color('#343A4F', '#D5D8E2'),
  size,
  face: 'Figtree_700Bold',
});

/** Earlier kinds get their room first. */
export const PLACE_STYLES: Record<
  PlaceKind,
  { text: TextStyle; minZoom: number; maxZoom: number }
> = {
  town: { text: placeName(15), minZoom: 0, maxZoom: 14 },
  village: { text: placeName(13), minZoom: 11, maxZoom: 14 },
  quarter: { text: placeName(11), minZoom: 14, maxZoom: 15 },
};
