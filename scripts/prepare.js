// Builds the package for `npm pack` and for an install from a git URL. npm also runs this after `npm ci` in a checkout,
// where the next command builds what it needs.
import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';

const { npm_command, npm_config_global, INIT_CWD = '' } = process.env;
const isCheckout = INIT_CWD.startsWith(process.cwd()) && !['pack', 'publish'].includes(npm_command);

if (npm_config_global === 'true' && !existsSync('node_modules')) {
  console.error(
    'npm cannot build a git URL with --global. Run `npm pack URL`, then `npm install --global` the tarball.',
  );
  process.exit(1);
}

// To stderr, because `npm pack` prints the tarball's name on stdout.
if (!isCheckout) execSync('npm run build', { stdio: ['ignore', 2, 2] });
