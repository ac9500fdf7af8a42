import type { Feature } from '../platform/feature';

export const mapsFeature: Feature = { endpoints: [] };
