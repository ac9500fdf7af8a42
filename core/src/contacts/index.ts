export * from './emailKeys';
export * from './identifiers';
export * from './ownNumber';
export * from './phoneKeys';
