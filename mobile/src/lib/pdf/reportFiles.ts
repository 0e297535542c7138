import type { Report } from '@shared/contracts/reports';
import { ApiError } from '../errors';
import { onWipe } from '../wipe';
import { findCachedPdf, prunePdfCache, type PdfFile, cachePdf } from './pdfCache';

type ReportRef = Pick<Report, 'id' | 'clientId' | 'fileUrl'>;
type Download = (url: string) => Promise<ArrayBuffer>;

/** Loads in flight. A sign-out replaces the map, so a load that ends later knows not to cache its file. */
let loads = new Map<string, Promise<PdfFile>>();

onWipe(() => {
  loads = new Map();
  return prunePdfCache(() => true);
});

const nameOf = ({ id, clientId }: ReportRef): string => `report-${id}-${clientId}.pdf`;

/** A report's PDF from the device or, the first time, from the server. Only its own client's device keeps it. */
export function loadReportFile(userId: string, report: ReportRef, download: Download): Promise<PdfFile> {
  const name = nameOf(report);
  const ownLoads = loads;

  async function load(): Promise<PdfFile> {
    const saved = await findCachedPdf(name);
    if (saved) return saved;
    const bytes = await download(report.fileUrl);
    if (ownLoads !== loads) throw new ApiError({ status: 401, message: 'Sign in again.' });
    return cachePdf(name, bytes, userId === report.clientId);
  }

  const loading = ownLoads.get(name) ?? load().finally(() => ownLoads.delete(name));
  ownLoads.set(name, loading);
  return loading;
}

/** Erases the PDFs of reports that have been deleted. */
export const pruneReportFiles = (reports: readonly Report[]): Promise<void> =>
  prunePdfCache((name) => !reports.some((report) => nameOf(report) === name));

/** Erases the PDFs of these reports, or of these clients. */
export const eraseReportFiles = (ids: readonly string[]): Promise<void> =>
  prunePdfCache((name) => ids.some((id) => name.includes(id)));
