export { useNav } from './useNav';
