import type { Basics } from '../basics';
import type { StationCache } from '../stations/stationCache';

export type RunServices = object;

export const createRunServices: (
  basics: Basics,
  stations: StationCache,
) => RunServices = () => ({});
