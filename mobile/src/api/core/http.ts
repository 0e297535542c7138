import type { ErrorBody } from '@shared/contracts/route';
import axios, { type AxiosError, type AxiosRequestConfig, type AxiosResponse, isAxiosError } from 'axios';
import { ApiError } from '../../lib/errors';
import { recheckReachability } from '../../lib/reachability';
import { serverOrigin } from '../../lib/serverOrigin';

const TIMEOUT_MS = 20_000;
/** For uploads and downloads, which may be large and on a slow line. */
export const TRANSFER_TIMEOUT_MS = 600_000;

export interface RequestParts {
  params?: unknown;
  query?: unknown;
  body?: unknown;
}

/** A route's address. Equal requests give equal addresses, since the cache is keyed by them. */
export function urlOf(path: string, { params, query }: RequestParts = {}): string {
  const filled = path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String((params as Record<string, unknown>)[name])),
  );
  const search = Object.entries(query ?? {})
    .filter(([, value]) => value != null && value !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .sort()
    .join('&');
  return `/api${filled}${search && `?${search}`}`;
}

function errorBodyOf({ data, headers, config }: AxiosResponse): Partial<ErrorBody> | undefined {
  if (!String(headers['content-type']).includes('json')) return undefined;
  return config.responseType === 'arraybuffer' ? JSON.parse(new TextDecoder().decode(data)) : data;
}

function toApiError({ response, code }: AxiosError): ApiError {
  if (!response) {
    recheckReachability();
    const message = code === 'ECONNABORTED' ? 'The server took too long to answer.' : 'The server can’t be reached.';
    return new ApiError({ status: 0, message });
  }
  const body = errorBodyOf(response);
  const message = body?.message ?? 'The server had a problem.';
  return new ApiError({ status: response.status, message, fields: body?.fields, body });
}

/** Sends one request to the firm's server, and throws an `ApiError` unless it succeeds. */
export async function send<T>(request: AxiosRequestConfig): Promise<T> {
  try {
    const settings = { baseURL: serverOrigin(), allowAbsoluteUrls: false, timeout: TIMEOUT_MS };
    return (await axios.request<T>({ ...settings, ...request })).data;
  } catch (error) {
    throw isAxiosError(error) ? toApiError(error) : error;
  }
}
