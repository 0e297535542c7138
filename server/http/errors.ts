/** A refusal that the caller can read. Throwing one inside a write rolls the write back. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

export const unauthorized = (message = 'Please sign in again.'): HttpError => new HttpError(401, message);
export const forbidden = (message = 'Your role cannot do this.'): HttpError => new HttpError(403, message);
export const notFound = (): HttpError => new HttpError(404, 'Not found.');
export const conflict = (message: string): HttpError => new HttpError(409, message);

/** A 422. With one field at fault, its message is the error's. */
export function invalid(fields: Record<string, string>, message?: string): HttpError {
  const [first, ...others] = Object.values(fields);
  return new HttpError(422, message ?? (first && others.length === 0 ? first : 'Some fields need correcting.'), fields);
}

export function refuseProblems(problems: Record<string, string>): void {
  if (Object.keys(problems).length > 0) throw invalid(problems);
}

/** The row that a scoped query found. A record outside the scope looks the same as one that does not exist. */
export function found<Row>([row]: Row[]): Row {
  if (row === undefined) throw notFound();
  return row;
}

/** An edit that would replace what its sender has not seen. */
export class StaleEdit extends HttpError {
  constructor(
    fields: Record<string, string>,
    readonly stored: Record<string, unknown>,
  ) {
    super(412, 'Someone changed this while you were editing.', fields);
  }
}

/** A refusal that passes with time, which the `Retry-After` header gives. */
export class TryLater extends HttpError {
  constructor(
    status: number,
    message: string,
    readonly seconds: number,
  ) {
    super(status, message);
  }
}

export function tooManyAttempts(seconds: number): HttpError {
  const minutes = Math.ceil(seconds / 60);
  return new TryLater(
    429,
    `Too many attempts. Try again in ${minutes === 1 ? 'a minute' : `${minutes} minutes`}.`,
    seconds,
  );
}
