/** A file's bytes, wherever they are: in memory, on the disk or inside a ZIP. */
import { read } from 'node:fs';
import { promisify } from 'node:util';

const START_BYTES = 512 * 1024;
const PIECE_BYTES = 1024 * 1024;

/** A file that is too large to hold in memory. Every thread can read it by its descriptor. */
export interface OpenFile {
  descriptor: number;
  size: number;
}

export type FileBytes = Uint8Array | OpenFile;

export interface Content {
  size: number;
  /** Enough to tell the file's form and to find its header. */
  start: Uint8Array;
  /** All of it, from the beginning each time. */
  pieces(): AsyncIterable<Uint8Array>;
}

export const sizeOf = (file: FileBytes): number => (file instanceof Uint8Array ? file.length : file.size);

export async function readAt(file: FileBytes, position: number, length: number): Promise<Uint8Array> {
  if (file instanceof Uint8Array) return file.subarray(position, position + length);
  const bytes = new Uint8Array(Math.max(0, Math.min(length, file.size - position)));
  await promisify(read)(file.descriptor, bytes, 0, bytes.length, position);
  return bytes;
}

/** Joins pieces into blocks of at least `least` bytes. `endOf` says where one may end, and the rest opens the next. */
export async function* inBlocks(
  pieces: AsyncIterable<Uint8Array>,
  least: number,
  endOf: (block: Buffer) => number = ({ length }) => length,
): AsyncGenerator<Buffer> {
  let held: Uint8Array[] = [];
  let length = 0;
  for await (const piece of pieces) {
    held.push(piece);
    length += piece.length;
    if (length < least) continue;
    const block = Buffer.concat(held);
    const end = endOf(block);
    yield block.subarray(0, end);
    held = [block.subarray(end)];
    length -= end;
  }
  if (length > 0) yield Buffer.concat(held);
}

async function readFirst(pieces: AsyncIterable<Uint8Array>, bytes: number): Promise<Uint8Array> {
  for await (const block of inBlocks(pieces, bytes)) return block;
  return new Uint8Array();
}

export const readWhole = (pieces: AsyncIterable<Uint8Array>): Promise<Uint8Array> => readFirst(pieces, Infinity);

export async function openContent(size: number, pieces: Content['pieces']): Promise<Content> {
  return { size, pieces, start: await readFirst(pieces(), START_BYTES) };
}

export const contentOf = (file: FileBytes): Promise<Content> =>
  openContent(sizeOf(file), async function* () {
    for (let at = 0; at < sizeOf(file); at += PIECE_BYTES) yield await readAt(file, at, PIECE_BYTES);
  });
