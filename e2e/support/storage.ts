import type { Page } from '@playwright/test';

/** Everything in the site's local and session storage, as one text. */
export const storedText = (page: Page): Promise<string> =>
  page.evaluate(() => JSON.stringify({ ...localStorage, ...sessionStorage }));

export const savedPdfs = (page: Page): Promise<number> =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        const opening = indexedDB.open('reports');
        opening.onsuccess = () => {
          const counting = opening.result.transaction('pdfs').objectStore('pdfs').count();
          counting.onsuccess = () => resolve(counting.result);
        };
      }),
  );
