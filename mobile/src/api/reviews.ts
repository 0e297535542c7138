import { type ReviewDraft, reviewRoutes } from '@shared/contracts/reviews';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { cachePdf, type PdfFile, prunePdfCache } from '../lib/pdf/pdfCache';
import { download, fileQuery, mutation, query } from './core';

export const useDownloadReview = download(reviewRoutes.download);
export const usePublishReview = mutation(reviewRoutes.publish);
export const useAwaitingClients = query(reviewRoutes.awaiting);

const useFetchPreview = fileQuery(reviewRoutes.preview);
const PREVIEW = 'preview-';

/** Previews stay on the device only until the screen closes. */
export function usePreviewReview(): (draft: ReviewDraft) => Promise<PdfFile> {
  const fetchPreview = useFetchPreview();
  useEffect(() => () => void prunePdfCache((name) => name.startsWith(PREVIEW)), []);
  return async (body) => cachePdf(`${PREVIEW}${randomUUID()}.pdf`, await fetchPreview({ body }), false);
}
