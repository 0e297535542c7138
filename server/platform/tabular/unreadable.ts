import { firstCharacters, groupDigits } from '@shared/format';

/** A file that cannot be used at all. The message tells its uploader what to do. */
export class UnreadableFile extends Error {
  constructor(
    message: string,
    /** The field of the upload that is at fault. */
    readonly field: 'file' | 'password' = 'file',
  ) {
    super(message);
  }
}

/** A cell that does not hold what its column should. */
export class UnreadableCell extends Error {}

export const tooManyRows = (maxRows: number): UnreadableFile =>
  new UnreadableFile(`This file has more than ${groupDigits(maxRows)} rows. Split it by date and upload each part.`);

/** A file's own words, short enough for a message. */
export const quote = (text: string): string => `“${text.length > 60 ? `${firstCharacters(text, 60)}…` : text}”`;

/** Reads a cell, and makes a sentence of a refusal: The date “31/02/2025” is not a date. */
export function readCell<T>(name: string, cell: string | undefined, read: (cell: string | undefined) => T): T {
  try {
    return read(cell);
  } catch (error) {
    if (!(error instanceof UnreadableCell)) throw error;
    throw new UnreadableCell(`The ${name} ${cell ? `${quote(cell)} ` : ''}${error.message}.`);
  }
}
