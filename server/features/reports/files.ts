/**
 * A report's PDF, in parts. Each part is a statement of its own, so other requests go between them and a download holds
 * one part in memory. They travel as base64, which the embedded database's driver reads ten times faster than bytes.
 */
import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { and, eq, lt, notExists, sql } from 'drizzle-orm';
import { found } from '../../http/errors';
import type { Db } from '../../platform/db';
import { inMilliseconds } from '../../platform/db/sql';
import { reportParts, reports } from './tables';

const PART_BYTES = 128 * 1024;
/** Far longer than storing one file takes. */
const ABANDONED_AFTER_MS = 3_600_000;

/** Gives the id for the file's report. Nobody can reach the file until a report with that id is added. */
export async function storeReportFile(db: Db, file: Buffer): Promise<string> {
  const reportId = randomUUID();
  for (let position = 0; position * PART_BYTES < file.length; position++) {
    const base64 = file.toString('base64', position * PART_BYTES, (position + 1) * PART_BYTES);
    await db.insert(reportParts).values({ reportId, position, content: sql`decode(${base64}, 'base64')` });
  }
  return reportId;
}

/** A part is missing if the report was just deleted. The download then fails, and does not pass for a whole one. */
async function readPart(db: Db, reportId: string, position: number): Promise<Buffer> {
  const { base64 } = found(
    await db
      .select({ base64: sql<string>`encode(${reportParts.content}, 'base64')` })
      .from(reportParts)
      .where(and(eq(reportParts.reportId, reportId), eq(reportParts.position, position))),
  );
  return Buffer.from(base64, 'base64');
}

/** Downloads take turns, so that another request waits behind one part, however many of them there are. */
let lastRead: Promise<unknown> = Promise.resolve();

async function* readParts(db: Db, reportId: string, count: number): AsyncGenerator<Buffer> {
  for (let position = 0; position < count; position++) {
    const part = lastRead.then(() => readPart(db, reportId, position));
    lastRead = part.catch(() => {});
    yield await part;
  }
}

export async function openReportFile(db: Db, reportId: string): Promise<Readable> {
  const count = await db.$count(reportParts, eq(reportParts.reportId, reportId));
  return Readable.from(readParts(db, reportId, Math.max(count, 1)), { objectMode: false });
}

export async function deleteReportFile(db: Db, reportId: string): Promise<void> {
  await db.delete(reportParts).where(eq(reportParts.reportId, reportId));
}

/** Clears away the parts of uploads that were cut short or repeated. */
export async function deleteAbandonedFiles(db: Db): Promise<void> {
  const itsReport = db.select().from(reports).where(eq(reports.id, reportParts.reportId));
  const isOld = lt(reportParts.storedAt, inMilliseconds(-ABANDONED_AFTER_MS));
  const abandoned = await db
    .select({ reportId: reportParts.reportId })
    .from(reportParts)
    .where(and(eq(reportParts.position, 0), isOld, notExists(itsReport)));
  for (const { reportId } of abandoned) await deleteReportFile(db, reportId);
}
