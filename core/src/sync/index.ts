export * from './endpoints';
export * from './live';
export * from './snapshot';
