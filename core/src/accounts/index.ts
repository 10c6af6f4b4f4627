export * from './endpoints';
export * from './schemas';
export * from './register';
export * from './reset';
