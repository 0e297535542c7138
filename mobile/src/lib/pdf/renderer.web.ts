import type * as Pdfjs from 'pdfjs-dist';
import { version } from 'pdfjs-dist/package.json';

const FOLDER = `/_expo/pdfjs-${version}/`;
const LIBRARY = `${FOLDER}pdf.min.mjs`;
const WORKER = `${FOLDER}pdf.worker.min.mjs`;

let failedLoads = 0;

/** Puts the renderer in the browser's cache without running it, so that a saved report opens offline. */
export async function prefetchRenderer(): Promise<void> {
  await Promise.all([LIBRARY, WORKER].map(async (url) => (await fetch(url, { priority: 'low' })).blob()));
}

export async function loadRenderer(): Promise<typeof Pdfjs> {
  try {
    // A browser remembers a failed import by its address, so each try has its own.
    const pdfjs: typeof Pdfjs = await import(/* @metro-ignore */ `${LIBRARY}#${failedLoads}`);
    pdfjs.GlobalWorkerOptions.workerSrc = WORKER;
    return pdfjs;
  } catch (error) {
    failedLoads++;
    throw error;
  }
}

export const DOCUMENT_OPTIONS = {
  cMapUrl: `${FOLDER}cmaps/`,
  standardFontDataUrl: `${FOLDER}standard_fonts/`,
  wasmUrl: `${FOLDER}wasm/`,
  isEvalSupported: false,
};
