/** Why a request failed, as plain data that the store can hold. `status` is 0 where no response came. */
export interface Failure {
  status: number;
  message: string;
  /** On a 422, what is wrong with each field. */
  fields?: Record<string, string>;
  /** The server's whole response, for refusals that carry more than a message. */
  body?: unknown;
}

export const NOT_FOUND: Failure = { status: 404, message: 'Not found.' };

export class ApiError extends Error implements Failure {
  readonly status: number;
  readonly fields?: Record<string, string>;
  readonly body?: unknown;

  constructor({ status, message, fields, body }: Failure) {
    super(message);
    this.status = status;
    this.fields = fields;
    this.body = body;
  }
}

export function failureOf(error: unknown): Failure {
  if (!(error instanceof ApiError)) {
    return { status: 0, message: error instanceof Error ? error.message : 'Something went wrong.' };
  }
  const { status, message, fields, body } = error;
  return { status, message, fields, body };
}

/** Whether the same request might work if it is sent again. */
export const isTransient = ({ status }: Failure): boolean => status === 0 || status >= 500;

/** The server's rejection, for a screen to show. A transient failure is rethrown, to become a toast with Retry. */
export function refusalOf(error: unknown): Failure {
  const failure = failureOf(error);
  if (isTransient(failure)) throw error;
  return failure;
}

/** Whether the record is gone or out of the caller's reach, so that a cached copy must not be shown. */
export const isGoneOrForbidden = ({ status }: Failure): boolean => status === 403 || status === 404;
