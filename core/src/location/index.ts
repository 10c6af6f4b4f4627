export * from './points';
export * from './schemas';
export * from './zones';
