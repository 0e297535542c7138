import type { NavImport } from '@shared/contracts/navs';
import { addDays, today } from '@shared/dates';
import { firstCharacters, formatDate, formatNav } from '@shared/format';
import type { UploadedFile } from '../../http/endpoint';
import { conflict, invalid } from '../../http/errors';
import type { Db } from '../../platform/db';
import { giveWay } from '../../platform/give-way';
import { tasksOf } from '../../platform/workers';
import { indexOn } from '../../valuation/navs';
import { type NavBatch, summarizeDates } from './batch';
import { loadSchemeNavs } from './cache';
import { abandonIfStaged, beginImport, publishImport } from './imports';
import { type NavFile, NO_CODE } from './nav-file';
import type * as NavFileTasks from './nav-file.worker';
import { toNavPoint } from './prices';
import { findKnownCodes, isKnownScheme } from './queries';
import { stageNavs } from './staging';
import { type SchemeFacts, stageSchemes, storeSchemes } from './store';

const UPLOAD_AMFI_FIRST = "Upload AMFI's daily NAV file first.";
/** Liquid funds publish over a holiday ahead of time. Anything later is a slip. */
const DAYS_AHEAD_ALLOWED = 7;
const JUMP_PERCENT = 5;
const CODES_AT_ONCE = 2000;
const LONGEST_FILE_NAME = 200;

const runTask = tasksOf<typeof NavFileTasks>(import.meta.url, 'nav-file');

export interface NavUpload {
  file: UploadedFile;
  uploadedBy: string | null;
  /** The scheme of rows that name none. */
  schemeCode?: string | undefined;
  confirmJump?: string | undefined;
}

type Publish = (tx: Db) => Promise<Omit<NavImport, 'staleSchemes'>>;

async function requireChosenScheme(db: Db, schemeCode: string | undefined): Promise<string> {
  if (!schemeCode) throw invalid({ schemeCode: 'This file does not say which scheme its NAVs are for. Choose one.' });
  if (!(await isKnownScheme(db, schemeCode))) {
    throw invalid({ schemeCode: `No scheme has the code ${schemeCode}. ${UPLOAD_AMFI_FIRST}` });
  }
  return schemeCode;
}

/** A file that does not name its scheme is easily uploaded as another's. */
async function refuseJumps(db: Db, schemeCode: string, { days, prices }: NavBatch): Promise<void> {
  const stored = (await loadSchemeNavs(db, [schemeCode])).get(schemeCode)!;
  const shared = [...days].flatMap((day, at) => {
    const index = indexOn(stored.days, day);
    return stored.days[index] === day ? { day, given: prices[at]!, known: stored.prices[index]! } : [];
  });
  const jumps = shared.filter(({ given, known }) => Math.abs(given - known) * (100 / JUMP_PERCENT) > known);
  const last = jumps.at(-1);
  if (!last) return;
  const [given, known] = [toNavPoint(last.day, last.given), toNavPoint(last.day, last.known)];
  throw conflict(
    `This file has ${formatNav(given.nav)} for ${formatDate(given.date)}, where ${formatNav(known.nav)} is stored. ` +
      (jumps.length > 1 ? `It is over ${JUMP_PERCENT}% off on ${jumps.length} of ${shared.length} stored days. ` : '') +
      `Check that it is the history of scheme ${schemeCode}.`,
  );
}

async function findNewSchemes(db: Db, { schemes, navs }: NavFile): Promise<SchemeFacts[]> {
  const described = new Map(schemes.map((facts) => [facts.code, facts]));
  const added: SchemeFacts[] = [];
  for (let start = 0; start < navs.codes.length; start += CODES_AT_ONCE) {
    const codes = navs.codes.slice(start, start + CODES_AT_ONCE);
    await giveWay();
    const known = await findKnownCodes(db, codes);
    for (const code of codes.filter((each) => !known.has(each))) {
      const facts = described.get(code);
      if (!facts) {
        throw invalid({ file: `Scheme ${code} is new, and this file has no name for it. ${UPLOAD_AMFI_FIRST}` });
      }
      added.push(facts);
    }
  }
  return added;
}

async function readUpload(db: Db, { file, schemeCode, confirmJump }: NavUpload): Promise<NavFile> {
  const navFile = await runTask('readNavFile', file.content, addDays(today(), DAYS_AHEAD_ALLOWED));
  if (!navFile.navs.codes.includes(NO_CODE)) return navFile;
  if (navFile.navs.codes.length > 1) throw invalid({ file: 'Some rows of this file have no scheme code.' });
  const code = await requireChosenScheme(db, schemeCode);
  if (confirmJump !== 'true') await refuseJumps(db, code, navFile.navs);
  return { ...navFile, navs: { ...navFile.navs, codes: [code] } };
}

/**
 * Checks the whole file, writes it out of sight in short transactions, and hands `commit` the one quick step that
 * shows it, to run in a transaction. `db` must not be one.
 */
export async function importNavFile<Result>(
  db: Db,
  upload: NavUpload,
  commit: (publish: Publish) => Promise<Result>,
): Promise<Result> {
  const navFile = await readUpload(db, upload);
  const newSchemes = await findNewSchemes(db, navFile);
  const { navs, schemes, rows, tooFarAhead } = navFile;
  const { describedOn, ...dates } = summarizeDates(navs);
  const summary = { ...dates, stored: navs.days.length, schemes: navs.codes.length };
  const facts = {
    ...summary,
    schemeCode: navs.codes.length === 1 ? navs.codes[0]! : null,
    describedOn: schemes.length > 0 ? describedOn : null,
  };

  const { id, seq } = await beginImport(db, firstCharacters(upload.file.name, LONGEST_FILE_NAME), upload.uploadedBy);
  try {
    await stageSchemes(db, seq, newSchemes);
    const changes = await stageNavs(db, seq, navs);
    const result = await commit(async (tx) => {
      await publishImport(tx, id, facts, changes);
      return { ...summary, importId: id, skipped: rows - summary.stored, tooFarAhead, corrected: changes.corrected };
    });
    // Names and categories follow, so that a file that fails renames nothing. The next file makes up for a stop here.
    await storeSchemes(db, schemes, describedOn);
    return result;
  } finally {
    await abandonIfStaged(db, id);
  }
}
