export * from './checkIn';
export * from './founding';
export * from './wait';
