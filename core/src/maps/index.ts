export * from './bounds';
export * from './tiles';
