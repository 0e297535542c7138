/** CAMS's CSV, which has its cells in single quotes and leaves an apostrophe inside one bare: `'D'Souza','Pune'`. */
import { HEADER_SEARCH_ROWS, MAX_LINE_LENGTH, type Sheet } from './sheet';
import { UnreadableFile } from './unreadable';

export const isSingleQuoted = (start: string): boolean => /^'[^',\n]*','/m.test(start.slice(0, 10_000));

/** A quote closes a cell only before a comma or the line's end. Null where the last cell is still open. */
function splitLine(line: string): string[] | null {
  const cells: string[] = [];
  for (let at = 0; at <= line.length;) {
    const isQuoted = line[at] === "'";
    const from = isQuoted ? at + 1 : at;
    let end = line.indexOf(isQuoted ? "'," : ',', from);
    if (end < 0) {
      end = isQuoted ? line.trimEnd().length - 1 : line.length;
      return isQuoted && (end < from || line[end] !== "'") ? null : [...cells, line.slice(from, end)];
    }
    cells.push(line.slice(from, end));
    at = end + (isQuoted ? 2 : 1);
  }
  return cells;
}

async function eachRecord(texts: AsyncIterable<string>, take: (cells: string[], line: number) => void): Promise<void> {
  let [line, firstLine] = [0, 1];
  let [rest, open] = ['', ''];
  const unclosed = (): UnreadableFile =>
    new UnreadableFile(
      `Line ${firstLine} has a quote that is not closed. The file may be cut short: download it again.`,
    );
  function takeLine(text: string): void {
    line++;
    const cells = splitLine(open + text);
    open = cells ? '' : `${open}${text}\n`;
    if (open.length > MAX_LINE_LENGTH) throw unclosed();
    if (!cells) return;
    take(cells, firstLine);
    firstLine = line + 1;
  }

  for await (const text of texts) {
    const lines = (rest + text).split('\n');
    rest = lines.pop() ?? '';
    lines.forEach(takeLine);
    if (rest.length > MAX_LINE_LENGTH) throw unclosed();
  }
  takeLine(rest);
  if (open) throw unclosed();
}

export const openSingleQuoted = (start: string, texts: () => AsyncIterable<string>): Sheet => ({
  name: '',
  firstRecords: start.split('\n', HEADER_SEARCH_ROWS + 1).map((line) => splitLine(line) ?? []),
  cellsCanShift: true,
  eachRecord: (take) => eachRecord(texts(), take),
});
