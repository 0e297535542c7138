import type { Browser, Locator, Page, ViewportSize } from '@playwright/test';
import { screenOf } from '.';

/** One person at a browser of their own, who goes by what the screens say. */
export class Person {
  private constructor(readonly page: Page) {}

  /** The browser is set to American English, as many in India are. */
  static async arrive(browser: Browser, viewport: ViewportSize, link: string): Promise<Person> {
    const page = await (await browser.newContext({ viewport, locale: 'en-US' })).newPage();
    await page.goto(link);
    return new Person(page);
  }

  sees = (text: string | RegExp): Locator => screenOf(this.page).getByText(text).first();

  heading = (name: string): Locator => this.page.getByRole('heading', { name, exact: true, level: 1 });

  field = (label: string): Locator => this.page.getByLabel(label, { exact: true }).filter({ visible: true });

  /** A control that a refresh has just moved asks for another tap, and gets one. */
  async click(control: Locator): Promise<void> {
    await control.click();
    const request = this.page.getByText('The screen has just changed');
    if ((await request.count()) === 0) return;
    await request.waitFor({ state: 'detached' });
    await this.click(control);
  }

  /** A button, or a table's link to a row. */
  tap(name: string | RegExp): Promise<void> {
    const screen = screenOf(this.page);
    return this.click(
      screen.getByRole('button', { name }).or(screen.getByRole('cell').getByRole('link', { name })).first(),
    );
  }

  tapInSheet = (name: string | RegExp): Promise<void> =>
    this.click(this.page.getByRole('dialog').getByRole('button', { name }));

  /** Fills the fields in turn, and presses Enter in the last. */
  async enter(values: Record<string, string>): Promise<void> {
    for (const [label, value] of Object.entries(values)) await this.field(label).fill(value);
    await this.page.keyboard.press('Enter');
  }

  async chooseFile(button: string, name: string, content: string | Buffer): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(button);
    await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
  }

  async pickScheme(name: string): Promise<void> {
    await this.page.getByRole('dialog').getByRole('searchbox').fill(name);
    await this.tapInSheet(name);
  }
}
