export * from './family';
export * from './live';
export * from './server';
