export { useApiCall, useApiQuery, usePagedQuery } from './useApi';
export { useFamily } from './useFamily';
export { useNow } from './useNow';
export { selectChild, useSelectedChild } from './useSelectedChild';
export * from './useSync';
