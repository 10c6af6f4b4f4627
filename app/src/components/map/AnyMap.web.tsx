export const hasStreets = false;

export { DrawnMap as AnyMap } from './DrawnMap';
