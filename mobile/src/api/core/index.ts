export type { Prefetch } from './prefetch';
export { pagedQuery, query, type ReadOptions, skip } from './reads';
export { download, fileQuery, upload, useFetchFile } from './transfers';
export { mutation } from './writes';
