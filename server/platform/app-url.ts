import type { Config } from './config';

/** The address that links in mail start with. */
export const appUrlOf = ({ PUBLIC_URL }: Config, listeningOrigin: string): string =>
  PUBLIC_URL?.replace(/\/$/, '') ?? listeningOrigin;
