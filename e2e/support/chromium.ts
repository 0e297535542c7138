import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const chromiumOnPath = (): string | undefined =>
  (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)))
    .find(existsSync);

/** Where the machine has no Chromium, installs Playwright's own. A failure to do so fails the run. */
export default function ensureChromium(): void {
  if (!chromiumOnPath()) execFileSync('npx', ['playwright', 'install', 'chromium'], { stdio: 'inherit' });
}
