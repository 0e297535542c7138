import { printAsync } from 'expo-print';
import type { PdfFile } from './pdfCache';

export async function printPdf({ uri }: PdfFile): Promise<void> {
  try {
    await printAsync({ uri });
  } catch (error) {
    // iOS reports a dialog that was closed without printing as an error.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
