export * from './notificationMessage';
export * from './searchKeys';
export * from './searchText';
