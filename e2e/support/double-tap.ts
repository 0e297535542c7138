import { expect, type Locator, type Page, type Request } from '@playwright/test';

/** Taps twice on one spot, whatever has come there since. The page's own clock is stepped, so a gap is exact. */
export class DoubleTapper {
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
