import sharp from 'sharp';
import { expect, test } from 'vitest';
import { ok } from '../../testing/api-client';
import { uniqueEmail } from '../../testing/firm';
import { readPdfPages } from '../../testing/pdf';
import { startTestServer } from '../../testing/test-server';

const { url, inbox, stranger, newFirm } = await startTestServer();
const { admin, client } = await newFirm();

const image = (width, height) => sharp({ create: { width, height, channels: 4, background: '#00800080' } });
const uploadLogo = (content) => admin.upload('/firm/logo', { name: 'logo.png', content });

async function invite(name) {
  const email = uniqueEmail('new');
  await ok(admin.post('/users', { role: 'advisor', name, email }));
  const find = () => inbox.received.find(({ to }) => to.includes(email));
  await expect.poll(find, { timeout: 15_000 }).toBeDefined();
  return find();
}

test('until an admin names the firm, email goes as it was written', async () => {
  expect(await ok(stranger.get('/firm'))).toEqual({ name: null, registrationNumber: null, logo: null });
  const mail = await invite('Asha');
  expect(mail).toMatchObject({ senderName: 'Client Portal', html: undefined });
  expect(mail.text.trim()).toMatch(/sign-in\/code$/);
});

test('the name, number and logo reach the sign-in screen, email and the review', async () => {
  const name = 'Rao, "Sons" & <Daughters> सलाहकार';
  await ok(admin.patch('/firm', { name }));
  await ok(admin.patch('/firm', { registrationNumber: ' ARN-000000 ' }));
  await ok(uploadLogo(await image(3000, 600).png().toBuffer()));
  expect(await ok(stranger.get('/firm'))).toEqual({
    name,
    registrationNumber: 'ARN-000000',
    logo: { dataUrl: expect.stringMatching(/^data:image\/png;base64,/), width: 480, height: 96 },
  });

  const { senderName, text, html } = await invite('<b>Asha</b> https://elsewhere.example/');
  expect(senderName).toBe(name);
  expect(text).toContain(`\n${name}\nRegistration no. ARN-000000`);
  expect(html).toContain('src="cid:');
  expect(html).not.toMatch(/<b>|<Daughters>/);
  expect(html.match(/href="[^"]*"/g)).toEqual([`href="${url}/sign-in/code"`]);

  const pdf = await ok(client.get('/portfolio/review.pdf'));
  const [page] = await readPdfPages(pdf);
  expect(page).toContain('Rao, "Sons" & <Daughters>');
  expect(page).toContain('Registration no. ARN-000000');
  expect(page).not.toContain('Investment adviser');
  expect(pdf.includes('/Subtype /Image')).toBe(true);
});

test('a logo that is no whole PNG or JPEG, or is too large, is refused, and the old one stays', async () => {
  const jpeg = await image(200, 100).jpeg().withMetadata({ orientation: 6 }).toBuffer();
  const { logo } = await ok(uploadLogo(jpeg));
  expect(logo).toMatchObject({ width: 80, height: 160 });

  const png = await image(400, 400).png().toBuffer();
  for (const [content, message] of [
    ['<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', /not a PNG or JPEG/],
    [await image(9, 9).webp().toBuffer(), /not a PNG or JPEG/],
    ['', /not a PNG or JPEG/],
    [png.subarray(0, png.length / 2), /damaged or cut short/],
    [jpeg.subarray(0, -60), /damaged or cut short/],
    [await image(6400, 6400).jpeg({ optimiseCoding: false }).toBuffer(), /over 40 megapixels/],
  ]) {
    expect(await uploadLogo(content)).toMatchObject({
      status: 422,
      body: { fields: { file: expect.stringMatching(message) } },
    });
  }
  expect((await uploadLogo(Buffer.concat([png, Buffer.alloc(5 * 1024 * 1024)]))).status).toBe(413);
  expect((await admin.patch('/firm', { name: 'Two\nlines' })).status).toBe(422);

  expect((await ok(stranger.get('/firm'))).logo).toEqual(logo);
  expect((await ok(admin.send('DELETE', '/firm/logo'))).logo).toBeNull();
});
