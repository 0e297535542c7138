export { readStatement } from './read/statement';
