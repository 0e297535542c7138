/** PostgreSQL's error codes. */
export const DISK_FULL = '53100';
export const NOT_AVAILABLE = '57P03';

const DISK_FULL_CODES = new Set([DISK_FULL, 'ENOSPC', 'EDQUOT']);
/** A lost or refused connection, too many connections, a shutdown, a deadlock, or a standby not yet promoted. */
const PASSING_CODES = /^(08|53|57P|40001|40P01|25006|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH)/;
/** The driver gives these no code. */
const PASSING_MESSAGES = /^(Connection terminated|timeout exceeded when trying to connect|Client .* is not queryable)/;

/** Whether an error comes from a fault outside the request, which a later try may not meet. */
export function outageBehind(error: unknown): 'disk full' | 'unavailable' | undefined {
  if (!(error instanceof Error)) return undefined;
  const code = String((error as { code?: unknown }).code);
  if (DISK_FULL_CODES.has(code) || /^could not .*No space left on device/.test(error.message)) return 'disk full';
  if (PASSING_CODES.test(code) || PASSING_MESSAGES.test(error.message)) return 'unavailable';
  return outageBehind(error.cause);
}
