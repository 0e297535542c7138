export { readNavFile } from './nav-file';
