import type { surveyArea } from './osm/survey';
import type { drawTile } from './tiles/drawTile';

// Each task loads its libraries on first use, so that a worker starts without them.

export const surveyMapArea: typeof surveyArea = async (input) =>
  (await import('./osm/survey')).surveyArea(input);

export const drawMapTile: typeof drawTile = async (input) =>
  (await import('./tiles/drawTile')).drawTile(input);
