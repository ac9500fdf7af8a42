export * from './notificationMessage';
export * from './relationship';
export * from './searchKeys';
export * from './searchText';
