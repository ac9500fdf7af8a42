import type { Feature } from '../platform/feature';

export const cardsFeature: Feature = { endpoints: [] };
