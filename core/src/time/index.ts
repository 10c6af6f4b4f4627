export * from './dates';
export * from './wallClock';
