import { test as base, expect, type Locator, type Page } from '@playwright/test';
import type { LoopbackInbox } from '../../server/platform/mail/loopback-inbox';
import { createFirm, type Firm, PASSWORD } from '../../server/testing/firm';
import { createInstallation } from '../../server/testing/installation';
import { FROM_BUILD, spawnServer } from '../../server/testing/server-process';

export { ok } from '../../server/testing/api-client';
export { accessibilityFaults } from './axe';
export { DESK, PHONE } from './viewports';
export { expect };

interface Server {
  url: string;
  inbox: LoopbackInbox;
}

/** Each worker has a real server from the build, and each test a firm of its own on it. */
export const test = base.extend<{ firm: Firm; failOnPageError: void }, { server: Server }>({
  server: [
    async ({}, provide) => {
      const installation = await createInstallation();
      const server = await spawnServer(installation.settings, [...FROM_BUILD, 'serve']);
      await provide({ url: server.url, inbox: installation.inbox });
      await server.stop();
      await installation.remove();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
  firm: async ({ server }, provide) => provide(await createFirm(server.url)),
  failOnPageError: [
    async ({ context }, provide) => {
      const errors: Error[] = [];
      context.on('weberror', (event) => errors.push(event.error()));
      await provide();
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export async function submitSignIn(page: Page, email: string, password = PASSWORD): Promise<void> {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Opens `path` and signs in there through the form, in place of anyone who was signed in. */
export async function signIn(page: Page, { email }: { email: string }, path = '/'): Promise<void> {
  if (page.url() !== 'about:blank') await page.evaluate(() => localStorage.removeItem('session'));
  await page.goto(path);
  await submitSignIn(page, email);
  await expect(page.getByRole('heading', { name: 'Welcome' })).toBeHidden();
}

/** The screen in view. Others stay in the page, hidden, and would match a plain text query. */
export const screenOf = (page: Page): Locator => page.getByRole('main');

export const openTab = (page: Page, name: string): Promise<void> =>
  page.getByRole('tablist', { name: 'Main' }).getByRole('tab', { name }).click();

/** Resolves once the browser holds the app's files, after which a reload works offline. */
export async function appFilesKept(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}
