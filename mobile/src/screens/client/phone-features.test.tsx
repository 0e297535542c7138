import { addDays, fromIndianTime, today } from '@shared/dates';
import { act, fireEvent } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { openURL } from 'expo-linking';
import { printAsync } from 'expo-print';
import { fill, launch, pickMoment, press, screen, server, setOnline, signIn, storedText, waitFor } from '../../testing';

const pdfView = () => waitFor(() => screen.UNSAFE_getByType('Pdf' as never));
const savedFiles = () => new Directory(Paths.cache, 'reports').list();

async function firmWithReport() {
  const firm = await server.newFirm();
  const content = '%PDF-1.7 Your plan %%EOF';
  const fields = { clientId: firm.client.id, title: 'Yearly plan', periodEnd: '2026-03-31' };
  await firm.advisor.upload('/reports', { name: 'plan.pdf', content }, fields);
  return { ...firm, content };
}

test('a report is saved, shown and printed from its file, also offline after a restart, until sign-out', async () => {
  const { client, content } = await firmWithReport();
  await signIn(client, '/reports');
  await press(/Yearly plan/);
  const { source, trustAllCerts } = (await pdfView()).props;
  expect([await new File(source.uri).text(), trustAllCerts]).toEqual([content, false]);
  await waitFor(async () => expect(await storedText()).toContain('Yearly plan'));

  setOnline(false);
  launch('/reports');
  await press(/Yearly plan/);
  await pdfView();
  await press('Print');
  expect(printAsync).toHaveBeenCalledWith({ uri: source.uri });
  expect(savedFiles()).toHaveLength(1);

  launch('/more');
  await press('Sign out');
  await waitFor(() => expect(savedFiles()).toEqual([]));
});

test('a report zooms on a double tap, and opens its web links but no other kind', async () => {
  await signIn((await firmWithReport()).client, '/reports');
  await press(/Yearly plan/);
  const { enableDoubleTapZoom, onPressLink } = (await pdfView()).props;
  expect(enableDoubleTapZoom).toBe(true);
  ['https://firm.example/plan', 'clientportal://more'].forEach((url) => onPressLink(url));
  expect(jest.mocked(openURL).mock.calls).toEqual([['https://firm.example/plan']]);
});

test('closing the print dialog is no error, and a PDF that will not open says so', async () => {
  await signIn((await firmWithReport()).client, '/reports');
  await press(/Yearly plan/);
  const view = await pdfView();

  const closed = Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' });
  jest.mocked(printAsync).mockRejectedValueOnce(closed).mockRejectedValueOnce(new Error('The printer is off'));
  await press('Print');
  await act(async () => undefined);
  expect(screen.queryByText(closed.message)).toBeNull();
  await press('Print');
  expect(await screen.findByText('The printer is off')).toBeOnTheScreen();

  fireEvent(view, 'error', new Error('Password required'));
  expect(await screen.findByText('This PDF didn’t open')).toBeOnTheScreen();
});

test('the document picker offers PDFs, and one over 20 MB is refused before it is sent', async () => {
  const { advisor, client } = await server.newFirm();
  const file = { name: 'scan.pdf', uri: 'file:///scan.pdf', size: 20 * 1024 * 1024 + 1, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets: [file] });
  await signIn(advisor, `/clients/${client.id}/reports/new`);

  await press('PDF: Choose a file');
  expect(await screen.findByText('scan.pdf')).toBeOnTheScreen();
  expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: ['application/pdf'] }));
  await fill('Title', 'Scanned plan');
  await pickMoment('Period end', '2026-03-31');
  await press('Publish');
  expect(await screen.findByText('Choose a file of at most 20 MB.')).toBeOnTheScreen();
});

test("a meeting is requested through the phone's date and time pickers, in India's time", async () => {
  const { client } = await server.newFirm();
  const day = addDays(today(), 3);
  await signIn(client, '/sessions');
  await press('Request meeting');
  await pickMoment('Preferred date', day);
  await pickMoment('Time slot (IST)', '16:30');
  await press('Phone', 'radio');
  await press('Send request');

  expect(await screen.findByText('Session 1 · Phone')).toBeOnTheScreen();
  expect((await client.get('/sessions')).body.items[0].startsAt).toBe(fromIndianTime(day, '16:30'));
});

test('contacts open the dialer and the mail app, or give the number where there is no dialer', async () => {
  const { admin, advisor, client, executionTeamEmail } = await server.newFirm();
  await admin.patch(`/users/${advisor.id}`, { name: 'Own Advisor', phone: '+91 (00) 000-00010' });
  await signIn(client, '/contacts');

  await press('Email Execution team');
  expect(openURL).toHaveBeenLastCalledWith(`mailto:${executionTeamEmail}`);
  jest.mocked(openURL).mockRejectedValueOnce(new Error('No activity found'));
  await press('Call Own Advisor');
  expect(openURL).toHaveBeenLastCalledWith('tel:+910000000010');
  expect(await screen.findByText(/Dial \+91 \(00\) 000-00010/)).toBeOnTheScreen();
});
