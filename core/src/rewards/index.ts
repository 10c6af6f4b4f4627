export * from './piggyBank';
export * from './requests';
export * from './schemas';
export * from './store';
