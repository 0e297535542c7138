/** A PDF's level text, as lines of words with their places. Lengths are in points. */
import { groupDigits } from '@shared/format';
import { getDocument, type PDFPageProxy, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { tidy } from './sheet';
import { UnreadableFile } from './unreadable';

const MAX_PAGES = 1000;
/** Text this close stands on one line, and the same text this close was only drawn twice, to look bold. */
const NEAR = 2;
/** A narrower gap lies inside a word. */
const LEAST_SPACE = 0.6;

export interface Word {
  text: string;
  left: number;
  right: number;
}

export interface TextLine {
  /** From the top of the page. */
  y: number;
  words: Word[];
  text: string;
}

type Run = Word & { y: number };

async function readRuns(page: PDFPageProxy): Promise<Run[]> {
  const viewport = page.getViewport({ scale: 1 });
  return (await page.getTextContent({ disableNormalization: true })).items.flatMap((item) => {
    if (!('str' in item) || !item.str.trim()) return [];
    const [alongX, alongY, , , x, y] = item.transform as [number, number, number, number, number, number];
    const [left, top] = viewport.convertToViewportPoint(x, y) as [number, number];
    const [endX, endY] = viewport.convertToViewportPoint(x + alongX, y + alongY) as [number, number];
    const isLevel = Math.abs(endY - top) < (endX - left) / 10;
    return isLevel ? { text: item.str, left, right: left + item.width, y: top } : [];
  });
}

/** Only a run's ends are known, so the words inside it are placed by their letters. */
function splitRun({ text, left, right }: Run): Word[] {
  const placeOf = (at: number): number => left + ((right - left) * at) / text.length;
  return [...text.matchAll(/\S+/g)].map(({ 0: word, index }) => ({
    text: word,
    left: placeOf(index),
    right: placeOf(index + word.length),
  }));
}

function joinRuns(runs: Run[]): TextLine {
  const words: Word[] = [];
  let previous: Run | undefined;
  for (const run of runs.toSorted((a, b) => a.left - b.left)) {
    if (run.text === previous?.text && run.left - previous.left < NEAR) continue;
    const [last, own] = [words.at(-1), splitRun(run)];
    if (last && own[0] && Math.abs(own[0].left - last.right) < LEAST_SPACE) {
      Object.assign(last, { text: last.text + own[0].text, right: own[0].right });
      own.shift();
    }
    words.push(...own);
    previous = run;
  }
  for (const word of words) word.text = tidy(word.text);
  return { y: runs[0]?.y ?? 0, words, text: words.map(({ text }) => text).join(' ') };
}

function gatherLines(runs: Run[]): TextLine[] {
  const lines: Run[][] = [];
  for (const run of runs.sort((a, b) => a.y - b.y)) {
    const line = lines.at(-1);
    if (line?.[0] && run.y - line[0].y < NEAR) line.push(run);
    else lines.push([run]);
  }
  return lines.map(joinRuns);
}

function refusalFor(error: unknown, password: string | undefined): UnreadableFile {
  if (error instanceof UnreadableFile) return error;
  if ((error as Error).name !== 'PasswordException')
    return new UnreadableFile('This PDF is damaged. Download it again.');
  return new UnreadableFile(
    password ? 'This password does not open the PDF.' : 'This PDF needs its password.',
    'password',
  );
}

/** Each page's lines, from the top. Slanted and upright text, such as a watermark, is left out. */
export async function readPdfPages(bytes: Uint8Array, password?: string): Promise<TextLine[][]> {
  // A copy, since the library takes the bytes for itself.
  const data = new Uint8Array(bytes);
  const loading = getDocument({ data, password, isEvalSupported: false, verbosity: VerbosityLevel.ERRORS });
  try {
    const pdf = await loading.promise;
    if (pdf.numPages > MAX_PAGES) {
      throw new UnreadableFile(`This PDF has more than ${groupDigits(MAX_PAGES)} pages. Ask for a shorter period.`);
    }
    const pages: TextLine[][] = [];
    for (let number = 1; number <= pdf.numPages; number++) {
      pages.push(gatherLines(await readRuns(await pdf.getPage(number))));
    }
    return pages;
  } catch (error) {
    throw refusalFor(error, password);
  } finally {
    await loading.destroy();
  }
}
