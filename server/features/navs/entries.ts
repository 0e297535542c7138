/**
 * A scheme's month of NAVs, as it is stored: an entry of 12 bytes for each NAV of each upload.
 *
 *   day of the month (1 byte) · price in 10⁻⁸ rupees (7) · the upload's `seq` (4), all big-endian
 *
 * Entries are in order of day, then of upload. A day's NAV is its last entry whose upload is not hidden. An upload can
 * therefore be written a little at a time while it is hidden, shown in one step, and undone by hiding it again.
 */

export const ENTRY_BYTES = 12;
/** The upload of NAVs that no undo removes. */
export const PERMANENT = 0;
/** AMFI repeats a closed scheme's last NAV in every daily file, so its entries would otherwise grow for ever. */
export const AGREEING_UPLOADS_KEPT = 20;

const WORD = 2 ** 32;

export interface NavEntry {
  dayOfMonth: number;
  price: number;
  upload: number;
}

export const priceAt = (bytes: Buffer, at: number): number =>
  bytes.readUIntBE(at + 1, 3) * WORD + bytes.readUInt32BE(at + 4);

export const uploadAt = (bytes: Buffer, at: number): number => bytes.readUInt32BE(at + 8);

export function decodeEntries(bytes: Buffer): NavEntry[] {
  const entries: NavEntry[] = [];
  for (let at = 0; at < bytes.length; at += ENTRY_BYTES) {
    entries.push({ dayOfMonth: bytes[at]!, price: priceAt(bytes, at), upload: uploadAt(bytes, at) });
  }
  return entries;
}

export function encodeEntries(entries: readonly NavEntry[]): Buffer {
  const bytes = Buffer.allocUnsafe(entries.length * ENTRY_BYTES);
  for (const [index, { dayOfMonth, price, upload }] of entries.entries()) {
    const at = index * ENTRY_BYTES;
    bytes[at] = dayOfMonth;
    bytes.writeUIntBE(Math.floor(price / WORD), at + 1, 3);
    bytes.writeUInt32BE(price % WORD, at + 4);
    bytes.writeUInt32BE(upload, at + 8);
  }
  return bytes;
}

export const findStandingEntry = (
  entries: readonly NavEntry[],
  dayOfMonth: number,
  hidden: ReadonlySet<number>,
): NavEntry | undefined => entries.findLast((entry) => entry.dayOfMonth === dayOfMonth && !hidden.has(entry.upload));

/** A month's entries with one more from a hidden upload, or the same array. The NAVs in force stay as they were. */
export function withEntry(entries: NavEntry[], added: NavEntry, hidden: ReadonlySet<number>): NavEntry[] {
  const ofDay = entries.filter(({ dayOfMonth }) => dayOfMonth === added.dayOfMonth);
  const agrees = ({ price, upload }: NavEntry): boolean => price === added.price && !hidden.has(upload);
  if (ofDay.at(-1)?.upload === PERMANENT && ofDay.every(agrees)) return entries;

  const isSettled = ofDay.length >= AGREEING_UPLOADS_KEPT && ofDay.slice(-AGREEING_UPLOADS_KEPT).every(agrees);
  const result = isSettled
    ? [...entries.filter((entry) => !ofDay.includes(entry)), { ...added, upload: PERMANENT }]
    : [...entries, added];
  return result.sort((a, b) => a.dayOfMonth - b.dayOfMonth || a.upload - b.upload);
}
