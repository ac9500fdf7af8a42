export * from './eligibility';
export { paceOf, type RunCharts, type RunFigures, type Split } from './figures';
export * from './privacy';
export * from './route';
export { MAX_TRACK_POINTS } from './storedTrack';
export type * from './track';
export { decodeTrack, encodeTrack } from './trackBlob';
