import { getDocumentAsync } from 'expo-document-picker';
import { uploadNavs } from '../../../../../server/testing/nav-files';
import { press, screen, server, signIn } from '../../../testing';

const URI = 'file:///cache/statement.csv';
const STATEMENT = 'Scheme Name,Date,Type,Units,NAV,Amount\nKadamba Flexi Cap,03/04/2025,Purchase,100,50,5000';

/** Does what a phone's networking does with a file's address: sends that file, under an encoded name. */
function sendFilesByAddress() {
  const { append } = FormData.prototype;
  jest.spyOn(FormData.prototype, 'append').mockImplementation(function (this: FormData, name: string, part: any) {
    Reflect.apply(
      append,
      this,
      part.uri === URI ? [name, new Blob([STATEMENT]), encodeURIComponent(part.name)] : [name, part],
    );
  });
}

test("a statement from the phone's picker is previewed, settled and imported", async () => {
  const { advisor, client } = await server.newFirm();
  await uploadNavs(advisor, [{ code: '900001', name: 'Kadamba Flexi Cap Fund - Growth' }]);
  sendFilesByAddress();
  await signIn(advisor, `/clients/${client.id}/import`);

  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null });
  await press('Choose a file');
  expect(await screen.findByRole('button', { name: 'Choose a file', busy: false })).toBeEnabled();

  const assets = [{ uri: URI, name: 'मार्च 100% final.csv', mimeType: 'text/csv', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets });
  await press('Choose a file');
  expect(await screen.findByRole('button', { name: '1 problem to settle' })).toBeDisabled();

  await press(/Kadamba Flexi Cap Fund - Growth/);
  await press('Import 1 row');
  expect(await screen.findByText('Statement imported')).toBeOnTheScreen();
  expect((await advisor.get(`/statements/imports?clientId=${client.id}`)).body.items[0].fileName).toBe(assets[0].name);
  expect((await client.get('/holdings')).body.items).toMatchObject([{ schemeCode: '900001' }]);
});
