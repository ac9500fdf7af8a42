export * from './conditions';
export * from './presence';
export * from './runnerJson';
