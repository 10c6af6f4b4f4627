export * from './badges';
export * from './endpoints';
export * from './ledger';
export * from './schemas';
export * from './tally';
