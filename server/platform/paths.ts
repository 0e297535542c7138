import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

// The package names itself, which finds its root from the sources and from the bundle alike.
const root = dirname(createRequire(import.meta.url).resolve('personal-financial-dashboard/package.json'));

export const MIGRATIONS_DIR = join(root, 'drizzle');
export const WEB_DIR = join(root, 'dist', 'web');
