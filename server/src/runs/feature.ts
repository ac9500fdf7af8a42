import type { Feature } from '../platform/feature';

export const runsFeature: Feature = { endpoints: [] };
