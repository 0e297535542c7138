import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const require = createRequire(import.meta.url);
// The package names itself, which finds its root from the sources and from the bundle alike.
const manifest = require.resolve('personal-financial-dashboard/package.json');
const root = dirname(manifest);

export const MIGRATIONS_DIR = join(root, 'drizzle');
export const BUNDLE_DIR = join(root, 'dist');
export const WEB_DIR = join(BUNDLE_DIR, 'web');
export const VERSION: string = require(manifest).version;
