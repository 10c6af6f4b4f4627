export * from './plan';
export * from './schemas';
