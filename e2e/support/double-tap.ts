import { expect, type Locator, type Page, type Request } from '@playwright/test';
import { PHONE, screenOf, signIn, test } from '.';

export const GAPS_MS = [100, 300, 500, 750];

export const press = (within: Locator, name: string): Promise<void> =>
  within.getByRole('button', { name }).first().click();

/** Taps twice on one spot, whatever has come there since. The page's own clock is stepped, so a gap is exact. */
class DoubleTapper {
  private readonly pending = new Set<Request>();
  private writes: string[] = [];

  private constructor(private readonly page: Page) {}

  static async attach(page: Page): Promise<DoubleTapper> {
    const tapper = new DoubleTapper(page);
    await page.clock.install();
    page.on('request', (request) => {
      if (!/\/api\/(?!auth|health)/.test(request.url())) return;
      tapper.pending.add(request);
      if (request.method() !== 'GET') tapper.writes.push(`${request.method()} ${request.url()}`);
    });
    page.on('requestfinished', (request) => tapper.pending.delete(request));
    page.on('requestfailed', (request) => tapper.pending.delete(request));
    page.on('domcontentloaded', () => tapper.pending.clear());
    return tapper;
  }

  /** Responses come within any gap, as on a fast line, where most moves under the pointer. */
  private async pass(ms: number): Promise<void> {
    for (let step = 0; step < 4; step++) {
      await this.page.clock.runFor(ms / 4);
      await expect.poll(() => this.pending.size, { intervals: [20] }).toBe(0);
    }
  }

  /** Gives the writes that the two taps caused. */
  async tap(control: Locator, gapMs: number): Promise<string[]> {
    const { page } = this;
    await control.hover();
    const { x, y, width, height } = (await control.boundingBox())!;
    const click = (): Promise<void> => page.mouse.click(x + width / 2, y + height / 2);
    this.writes = [];

    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
    await click();
    await this.pass(gapMs);
    await click();
    await this.pass(100);
    await page.clock.resume();
    return this.writes;
  }
}

/**
 * A test for each action that cannot be undone. `prepare` makes its record and gives the screen's path. There, `reach` does what
 * comes first, and `open` names the button whose sheet has the control named `tap`. If that asks first, `confirm`
 * names the sheet's button, and `fill` what the sheet needs.
 */
export function testDoubleTaps(actions: Record<string, object>): void {
  for (const [name, action] of Object.entries(actions)) {
    const { run = test, role = 'advisor', viewport = PHONE, control = 'button' } = action;
    const { prepare, reach, open, isInSheet = Boolean(open), tap, fill, confirm } = action;

    run(`a double tap to ${name} counts once`, async ({ page, firm }) => {
      await page.setViewportSize(viewport);
      const tapper = await DoubleTapper.attach(page);
      const sheets = page.getByRole('dialog');
      await signIn(page, firm[role]);

      for (const gapMs of GAPS_MS) {
        await page.goto(await prepare(firm, gapMs));
        await reach?.(page);
        if (open) await press(screenOf(page), open(gapMs));
        let target = (isInSheet ? sheets : screenOf(page)).getByRole(control, { name: tap }).first();

        if (confirm) {
          expect(await tapper.tap(target, gapMs), `${gapMs} ms apart, before confirming`).toEqual([]);
          if (fill) await sheets.getByLabel(fill).fill('Not this year');
          target = sheets.getByRole('button', { name: confirm });
          await expect(target).toBeVisible();
        }
        expect(await tapper.tap(target, gapMs), `${gapMs} ms apart`).toHaveLength(1);
        await expect(sheets).toHaveCount(0);
        await expect(page.getByText(/Someone changed|This is already/)).toHaveCount(0);
      }
    });
  }
}
