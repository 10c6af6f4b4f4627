export * from './endpoint';
export * from './fields';
export * from './ids';
export * from './limits';
export * from './moment';
export * from './patch';
export * from './refusal';
export * from './text';
