import type { Feature } from '../platform/feature';

export const feedFeature: Feature = { endpoints: [] };
