import type { NavImport } from '@shared/contracts/navs';
import { type IsoDate, today } from '@shared/dates';
import { invalid } from '../../http/errors';
import type { Db } from '../../platform/db';
import type { NavFile } from './nav-file';
import { isKnownScheme, findKnownCodes } from './queries';
import { type SchemeNav, storeNavs, storeSchemes } from './store';

const UPLOAD_AMFI_FIRST = "Upload AMFI's daily NAV file first.";

/** The scheme of rows that name none. */
async function chosenScheme(db: Db, schemeCode: string | undefined): Promise<string> {
  if (!schemeCode) throw invalid({ schemeCode: 'This file does not say which scheme its NAVs are for. Choose one.' });
  if (!(await isKnownScheme(db, schemeCode))) {
    throw invalid({ schemeCode: `No scheme has the code ${schemeCode}. ${UPLOAD_AMFI_FIRST}` });
  }
  return schemeCode;
}

async function refuseUnknownCodes(db: Db, { schemes, navs }: NavFile): Promise<void> {
  const named = new Set(schemes.map(({ code }) => code));
  const unnamed = [...navs.keys()].filter((code): code is string => code !== null && !named.has(code));
  const known = await findKnownCodes(db, unnamed);
  const unknown = unnamed.find((code) => !known.has(code));
  if (unknown)
    throw invalid({ file: `Scheme ${unknown} is new, and this file has no name for it. ${UPLOAD_AMFI_FIRST}` });
}

export async function importNavs(
  db: Db,
  file: NavFile,
  schemeCode: string | undefined,
): Promise<Omit<NavImport, 'staleSchemes'>> {
  await refuseUnknownCodes(db, file);
  const navs: SchemeNav[] = [];
  const dates = new Set<IsoDate>();
  for (const [code, days] of file.navs) {
    const owner = code ?? (await chosenScheme(db, schemeCode));
    for (const [date, nav] of days) {
      navs.push({ schemeCode: owner, date, nav });
      dates.add(date);
    }
  }
  const inOrder = [...dates].sort();

  // A file is as new as its latest NAV. One with no NAV up to today adds schemes and renames none.
  const now = today();
  await storeSchemes(db, file.schemes, inOrder.findLast((date) => date <= now) ?? null);
  await storeNavs(db, navs);
  return {
    stored: navs.length,
    skipped: file.rows - navs.length,
    schemes: file.navs.size,
    firstDate: inOrder[0] ?? null,
    lastDate: inOrder.at(-1) ?? null,
  };
}
