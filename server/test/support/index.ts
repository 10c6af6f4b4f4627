export * from './family';
export * from './live';
export * from './server';
export * from './alerts';
export * from './devices';
