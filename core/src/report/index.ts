export * from './breakdown';
export * from './endpoints';
export * from './figures';
export { countsOf, rateOf, weekEndOf } from './history';
export * from './insights';
export * from './onDevice';
export * from './report';
export * from './schemas';
