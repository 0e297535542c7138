import writeExcelFile from 'write-excel-file/node';

type Cell = string | number | Date | null;

/** An .xlsx file with these sheets. */
export function workbookOf(sheets: Record<string, Cell[][]>): Promise<Buffer> {
  const written = Object.entries(sheets).map(([sheet, data]) => ({ sheet, data, dateFormat: 'dd-mmm-yyyy' }));
  return writeExcelFile(written).toBuffer();
}
