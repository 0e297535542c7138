import { type PackedStatement, packStatement } from './read/handover';
import { type ReadOptions, readStatement } from './read/statement';

export { rankSchemes } from './suggestions';

export const readPacked = async (file: Uint8Array, options: ReadOptions): Promise<PackedStatement> =>
  packStatement(await readStatement(file, options));
