export * from './strapBytes';
