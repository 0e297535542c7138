export type { Prefetch } from './prefetch';
export { pagedQuery, query, skip } from './reads';
export { download, upload, useFetchFile } from './transfers';
export { mutation } from './writes';
