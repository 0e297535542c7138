import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { FROM_BUILD, spawnServer } from '../server/testing/server-process';
import { accessibilityFaults, test as base, DESK, expect, screenOf, submitSignIn } from './support';
import { overflowingText } from './support/layout';
import { DEMO_ROLES, demoScreens, demoUser } from './support/screens';

const NAVIGATION = 'mobile/src/navigation';
const SMALL_PHONE = { width: 320, height: 640 };
const MS_FOR_A_SCREEN = 20_000;

// Each screen is seen at both widths and in both schemes. Which goes with which alternates from screen to screen.
const VIEWS = [SMALL_PHONE, DESK];
const schemeFor = (turn: number): 'light' | 'dark' => (turn % 2 ? 'dark' : 'light');

const test = base.extend<object, { demoUrl: string }>({
  demoUrl: [
    async ({}, provide) => {
      const demo = await spawnServer({ PORT: '0' }, [...FROM_BUILD, 'demo']);
      await provide(demo.url);
      await demo.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ demoUrl }, provide) => provide(demoUrl),
});

async function expectSound(page: Page, name: string, turn: number): Promise<void> {
  const heading = screenOf(page).getByRole('heading', { level: 1 });
  await expect(heading).toBeVisible();
  await expect(screenOf(page).getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await expect.soft(screenOf(page).getByText(/^(Not found|This didn’t load)$/), name).toHaveCount(0);

  for (const [index, view] of VIEWS.entries()) {
    const colorScheme = schemeFor(turn + index);
    await page.setViewportSize(view);
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
    const where = `${name}, ${view.width} wide, ${colorScheme}`;
    expect.soft(await accessibilityFaults(page), where).toEqual([]);
    await expect
      .configure({ soft: true })
      .poll(() => overflowingText(page), { message: where, timeout: 3000 })
      .toEqual([]);
  }
}

for (const role of DEMO_ROLES) {
  test(`every screen of the ${role} is accessible, fits, and calls no other server`, async ({ page, demoUrl }) => {
    const screens = await demoScreens(demoUrl, role);
    test.setTimeout(test.info().timeout + screens.length * MS_FOR_A_SCREEN);
    const origins = new Set<string>();
    page.context().on('request', (request) => {
      if (!request.url().startsWith('data:')) origins.add(new URL(request.url()).origin);
    });

    const { email, password } = demoUser(role);
    await page.goto('/');
    await expectSound(page, 'Sign-in', DEMO_ROLES.indexOf(role));
    await submitSignIn(page, email, password);
    await expect(page.getByRole('tablist', { name: 'Main' })).toBeVisible();

    for (const [turn, { name, path }] of screens.entries()) {
      await page.goto(path);
      await expectSound(page, name, turn);
      expect.soft(page.url(), name).toBe(demoUrl + path);
      await expect.soft(page, name).toHaveTitle(/^.+ · Demo Banyan Planners LLP$/);
    }
    expect([...origins]).toEqual([demoUrl]);
  });
}

test('no declared screen is left out', async ({ demoUrl }) => {
  const declared = readdirSync(NAVIGATION, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.ts'))
    .flatMap((file) => readFileSync(join(NAVIGATION, file), 'utf8').match(/\w+(?=: screen\()/g) ?? []);
  const visited = await Promise.all(DEMO_ROLES.map((role) => demoScreens(demoUrl, role)));

  expect(new Set(visited.flat().map(({ name }) => name))).toEqual(new Set(declared));
});
