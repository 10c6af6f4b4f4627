export * from './days';
export * from './decisions';
export * from './endpoints';
export * from './preview';
export * from './schedule';
export * from './schemas';
export * from './tasks';
export * from './ticks';
