import { type Report, reportRoutes } from '@shared/contracts/reports';
import { useEffect, useState } from 'react';
import { type Failure, failureOf } from '../lib/errors';
import { prefetchRenderer } from '../lib/pdf/renderer';
import { pruneReportFiles, loadReportFile } from '../lib/pdf/reportFiles';
import type { PdfFile } from '../lib/pdf/pdfCache';
import { withListFallback, type Query } from '../lib/query';
import { useIsOnline, useUser } from '../store/hooks';
import { type Prefetch, mutation, query, upload, useFetchFile } from './core';

export const useReports = query(reportRoutes.list);
export const usePublishReport = upload(reportRoutes.create);
export const useUpdateReport = mutation(reportRoutes.update);
export const useDeleteReport = mutation(reportRoutes.remove);

const useOneReport = query(reportRoutes.get);

export function useReport(id: string, clientId?: string): Query<Report> {
  return withListFallback(useOneReport({ params: { id } }), useReports({ query: { clientId } }), id);
}

export function useReportFile(report: Report | undefined): Query<PdfFile> {
  const { id, clientId, fileUrl } = report ?? {};
  const userId = useUser().id;
  const download = useFetchFile();
  const isOnline = useIsOnline();
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState<{ id: string; attempt: number; file?: PdfFile; error?: Failure }>();
  const current = outcome?.id === id ? outcome : undefined;
  const hasFile = Boolean(current?.file);

  useEffect(() => {
    if (!id || !clientId || !fileUrl || hasFile) return undefined;
    let isWanted = true;
    loadReportFile(userId, { id, clientId, fileUrl }, download).then(
      (file) => isWanted && setOutcome({ id, attempt, file }),
      (error: unknown) => isWanted && setOutcome({ id, attempt, error: failureOf(error) }),
    );
    return () => void (isWanted = false);
  }, [attempt, clientId, download, fileUrl, hasFile, id, isOnline, userId]);

  return {
    data: current?.file,
    error: current?.error,
    isFetching: Boolean(id) && !hasFile && current?.attempt !== attempt,
    loadedAt: undefined,
    refetch: async () => setAttempt((count) => count + 1),
  };
}

/** The list and the latest report's PDF. An older one is kept once it has been opened. */
export const prefetchReports: Prefetch = async (load) => {
  const { items } = await load.one(reportRoutes.list);
  const [latest] = items;
  await Promise.all([pruneReportFiles(items), latest && loadReportFile(latest.clientId, latest, load.file)]);
  if (latest) await prefetchRenderer();
};
