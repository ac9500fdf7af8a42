import type { surveyArea } from './osm/survey';
import type { snapLine } from './snapping/snapLine';
import type { drawTile } from './tiles/drawTile';

// Each task loads its libraries on first use, so that a worker starts without them.

export const surveyMapArea: typeof surveyArea = async (input) =>
  (await import('./osm/survey')).surveyArea(input);

export const drawMapTile: typeof drawTile = async (input) =>
  (await import('./tiles/drawTile')).drawTile(input);

export const snapMapLine: typeof snapLine = async (input) =>
  (await import('./snapping/snapLine')).snapLine(input);
