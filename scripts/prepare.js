// Builds the package for `npm pack` and for an install from a git URL. npm also runs this after `npm ci` in a checkout,
// where the next command builds what it needs.
import { execSync } from 'node:child_process';

const { npm_command, INIT_CWD = '' } = process.env;
const isCheckout = INIT_CWD.startsWith(process.cwd()) && !['pack', 'publish'].includes(npm_command);

// To stderr, because `npm pack` prints the tarball's name on stdout.
if (!isCheckout) execSync('npm run build', { stdio: ['ignore', 2, 2] });
