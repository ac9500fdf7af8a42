export * from './checkIn';
