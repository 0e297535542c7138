import { Directory, Paths } from 'expo-file-system';
import { runWipers } from '../wipe';
import { eraseReportFiles, loadReportFile } from './reportFiles';

const REPORT = { id: 'plan', clientId: 'client-1', fileUrl: '/api/reports/plan/file' };
const BYTES = new TextEncoder().encode('%PDF-1.7').buffer;

function savedCount() {
  const folder = new Directory(Paths.cache, 'reports');
  return folder.exists ? folder.list().length : 0;
}

beforeEach(runWipers);

test("a report is downloaded once, and goes when its client's records do", async () => {
  const download = jest.fn(async () => BYTES);
  await Promise.all([loadReportFile('a', REPORT, download), loadReportFile('a', REPORT, download)]);
  await loadReportFile('a', REPORT, download);
  expect([download.mock.calls.length, savedCount()]).toEqual([1, 1]);

  await eraseReportFiles(['client-2']);
  expect(savedCount()).toBe(1);
  await eraseReportFiles(['client-1']);
  expect(savedCount()).toBe(0);
});

test('a download that arrives after sign-out is not saved', async () => {
  const signOutMidway = () => runWipers().then(() => BYTES);
  await expect(loadReportFile('a', REPORT, signOutMidway)).rejects.toMatchObject({ status: 401 });
  expect(savedCount()).toBe(0);
});
