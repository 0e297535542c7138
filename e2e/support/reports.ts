import type { Locator, Page } from '@playwright/test';
import type { Firm } from '../../server/testing/firm';
import { makePdf } from '../../server/testing/pdf';
import { ok } from '.';

export async function publishReport(
  { advisor, client }: Firm,
  title: string,
  periodEnd: string,
): Promise<{ id: string }> {
  const file = { name: 'plan.pdf', content: await makePdf(`Inside: ${title}`) };
  return ok(advisor.upload('/reports', file, { clientId: client.id, title, periodEnd }));
}

/** A page of the open report. It has its text only once it has been drawn. */
export const reportPage = (page: Page, name: string): Locator => page.getByRole('region', { name });
