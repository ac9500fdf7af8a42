export * from './privacy';
export type * from './track';
