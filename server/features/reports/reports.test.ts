import { expect, test } from 'vitest';
import { MAX_REPORT_BYTES } from '@shared/contracts/reports';
import { ok } from '../../testing/api-client';
import type { Firm } from '../../testing/firm';
import { makePdf } from '../../testing/pdf';
import { startTestServer } from '../../testing/test-server';

const server = await startTestServer();
const PDF = await makePdf('Your plan');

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
  expect(await faultIn('%PDF-1.7\ntrailer\n<</Root 1 0 R/Encrypt 9 0 R>>\n%%EOF')).toMatch(/protected with a password/);
  expect((await ok(firm.client.get('/reports'))).items).toEqual([]);
  expect((await publish(firm, PDF, '2026-03-31', 'scan')).status).toBe(201);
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
