export * from './alerts';
export * from './chores';
export * from './family';
export * from './location';
export * from './points';
export * from './rewards';
