import type { Feature } from '../platform/feature';

export const stationsFeature: Feature = { endpoints: [] };
