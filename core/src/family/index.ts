export * from './children';
export * from './endpoints';
export * from './schemas';
