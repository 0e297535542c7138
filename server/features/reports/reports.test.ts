import { randomBytes } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { MAX_REPORT_BYTES } from '@shared/contracts/reports';
import { migrate, readMigrations } from '../../platform/db/migrations';
import { ok } from '../../testing/api-client';
import { databaseForTest } from '../../testing/empty-database';
import type { Firm } from '../../testing/firm';
import { makePdf } from '../../testing/pdf';
import { startTestServer } from '../../testing/test-server';
import { deleteAbandonedFiles, openReportFile, storeReportFile } from './files';
import { reportParts } from './tables';

const server = await startTestServer();
const PDF = await makePdf('Your plan');

/** One page of our own, saved by qpdf in each of these ways. */
const savedAs = (way: string) => readFileSync(new URL(`fixtures/${way}.pdf`, import.meta.url));

const publish = ({ advisor, client }: Firm, content: Buffer | string, periodEnd = '2026-03-31', name = 'plan.pdf') =>
  advisor.upload('/reports', { name, content }, { clientId: client.id, title: 'Plan', periodEnd });

test('a report comes back byte for byte, and only to its client and their advisor', async () => {
  const [firm, neighbour] = [await server.newFirm(), await server.newFirm()];
  const { fileUrl } = await ok(publish(firm, PDF));
  const path = fileUrl.replace(/^\/api/, '');

  const { headers, body } = await firm.client.get(path);
  expect([headers.get('content-type'), body.equals(PDF)]).toEqual(['application/pdf', true]);
  const others = [firm.advisor, neighbour.client, neighbour.advisor, firm.admin, server.stranger];
  expect(await Promise.all(others.map(async (who) => (await who.get(path)).status))).toEqual([200, 404, 404, 403, 401]);
  expect((await publish({ ...firm, advisor: neighbour.advisor }, PDF)).status).toBe(404);
});

test('a file is judged by its content, whatever its name', async () => {
  const firm = await server.newFirm();
  const faultIn = async (content: Buffer | string) => (await publish(firm, content)).body.fields?.file;
  expect(await faultIn('<html>%PDF-1.7 %%EOF</html>')).toBe('This file is not a PDF.');
  expect(await faultIn('')).toBe('This file is not a PDF.');
  expect(await faultIn(PDF.subarray(0, 200))).toMatch(/cut short/);
  expect(await faultIn('%PDF-1.7\ntrailer\n<</Root 1 0 R/Encrypt 9 0 R>>\n%%EOF')).toMatch(/cannot be opened/);
  expect((await ok(firm.client.get('/reports'))).items).toEqual([]);
  expect((await publish(firm, PDF, '2026-03-31', 'scan')).status).toBe(201);
});

test('a linearized PDF is taken only whole', async () => {
  const firm = await server.newFirm();
  const whole = savedAs('linearized');
  for (const length of [whole.indexOf('%%EOF') + 6, whole.length >> 1, whole.length - 20])
    expect((await publish(firm, whole.subarray(0, length))).body.fields?.file).toMatch(/cut short/);
  await ok(publish(firm, whole));
});

test('a protected PDF is taken if the client can open and print it', async () => {
  const firm = await server.newFirm();
  const { id } = await ok(publish(firm, savedAs('no-editing')));
  expect((await ok(firm.client.get(`/reports/${id}/file`))).equals(savedAs('no-editing'))).toBe(true);
  expect((await publish(firm, savedAs('password'))).body.fields.file).toMatch(/protected with a password/);
  expect((await publish(firm, savedAs('no-printing'))).body.fields.file).toMatch(/forbids printing/);
});

test('a period cannot end in a mistyped year', async () => {
  const firm = await server.newFirm();
  expect((await publish(firm, PDF, '2062-03-31')).body.fields.periodEnd).toMatch(/Check the year/);
  const { id } = await ok(publish(firm, PDF));
  expect((await firm.advisor.patch(`/reports/${id}`, { periodEnd: '2062-03-31' })).status).toBe(422);
});

test('20 MB is taken whole, and one byte more is refused', async () => {
  const firm = await server.newFirm();
  const padded = (size: number) => Buffer.concat([PDF, Buffer.alloc(size - PDF.length, ' ')]);
  const { id } = await ok(publish(firm, padded(MAX_REPORT_BYTES)));
  expect((await ok(firm.client.get(`/reports/${id}/file`))).length).toBe(20 * 1024 * 1024);
  expect((await publish(firm, padded(MAX_REPORT_BYTES + 1))).status).toBe(413);
}, 60_000);

test('the latest report is the one with the greatest period, also after an edit or a delete', async () => {
  const firm = await server.newFirm();
  const order = async () => (await ok(firm.client.get('/reports'))).items.map(({ id }: { id: string }) => id);
  const [june, march] = [await ok(publish(firm, PDF, '2026-06-30')), await ok(publish(firm, PDF, '2026-03-31'))];
  expect(await order()).toEqual([june.id, march.id]);

  await ok(firm.advisor.patch(`/reports/${march.id}`, { periodEnd: '2026-09-30' }));
  expect(await order()).toEqual([march.id, june.id]);
  await ok(firm.advisor.delete(`/reports/${march.id}`));
  expect(await order()).toEqual([june.id]);
  expect((await firm.client.get(`/reports/${march.id}/file`)).status).toBe(404);
});

const partsOf = (id) => server.db.$count(reportParts, eq(reportParts.reportId, id));

test('a file goes with its report, and one whose upload was cut short is cleared away later', async () => {
  const firm = await server.newFirm();
  const [kept, deleted] = [await ok(publish(firm, PDF)), await ok(publish(firm, PDF))];
  const abandoned = await storeReportFile(server.db, PDF);
  await server.db.update(reportParts).set({ storedAt: '2026-01-01T00:00:00Z' });
  const arriving = await storeReportFile(server.db, PDF);

  const download = await openReportFile(server.db, deleted.id);
  await ok(firm.advisor.delete(`/reports/${deleted.id}`));
  await expect(download.toArray()).rejects.toThrow('Not found');
  await deleteAbandonedFiles(server.db);
  expect(await Promise.all([kept.id, deleted.id, abandoned, arriving].map(partsOf))).toEqual([1, 0, 0, 1]);
});

test("0.1.0's PDFs are split into parts whole, whatever their size", async () => {
  const { db } = await databaseForTest();
  await db.transaction((tx) => migrate(tx, readMigrations().slice(0, 4)));
  await db.execute(sql`alter table report_files drop constraint report_files_report_id_reports_id_fk`);
  const files = [randomBytes(9), randomBytes(262_144), randomBytes(262_145), Buffer.alloc(700_000, 'text')].map(
    (content) => ({ id: crypto.randomUUID(), base64: content.toString('base64') }),
  );
  for (const { id, base64 } of files) {
    await db.execute(sql`insert into report_files values (${id}, decode(${base64}, 'base64'))`);
  }
  await db.transaction((tx) => migrate(tx));
  for (const { id, base64 } of files) {
    const parts = await (await openReportFile(db, id)).toArray();
    expect(Buffer.concat(parts).toString('base64') === base64).toBe(true);
  }
});
