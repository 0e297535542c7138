import { MEGABYTE } from '@shared/contracts/fields';
import type { RequestOf, ResponseOf, Route } from '@shared/contracts/route';
import { useCallback, useState } from 'react';
import { ApiError } from '../../lib/errors';
import { saveFile } from '../../lib/saveFile';
import type { PickedFile } from '../../lib/pickFile';
import { useAppStore } from '../../store/hooks';
import { type RequestParts, TRANSFER_TIMEOUT_MS, urlOf } from './http';
import { sendSignedIn } from './signIn';
import { type RequestArguments, useWriter } from './writes';

type Upload<R extends Route> = (request: RequestOf<R> & { file: PickedFile }) => Promise<ResponseOf<R>>;

function formDataOf(fields: unknown, { file, uri, name, mimeType }: PickedFile): FormData {
  const form = new FormData();
  // The server reads the text fields before it accepts the file.
  for (const [field, value] of Object.entries(fields ?? {})) if (value != null) form.append(field, String(value));
  // A browser gives the file itself; React Native streams it from its address.
  form.append('file', file ?? ({ uri, name, type: mimeType ?? 'application/octet-stream' } as unknown as Blob));
  return form;
}

/** The hook that uploads to a route. Progress runs from 0 to 1, and is null between uploads. */
export function upload<R extends Route & { upload: { maxBytes: number } }>(
  route: R,
): () => [send: Upload<R>, progress: number | null] {
  return function useUpload() {
    const write = useWriter();
    const [progress, setProgress] = useState<number | null>(null);

    const send: Upload<R> = async (request) => {
      const { file, body } = request as RequestParts & { file: PickedFile };
      if ((file.size ?? 0) > route.upload.maxBytes) {
        const message = `Choose a file of at most ${route.upload.maxBytes / MEGABYTE} MB.`;
        throw new ApiError({ status: 413, message, fields: { file: message } });
      }
      setProgress(0);
      try {
        return await write(
          {
            method: route.method,
            url: urlOf(route.path, request as RequestParts),
            data: formDataOf(body, file),
            headers: { 'Content-Type': 'multipart/form-data' },
            timeout: TRANSFER_TIMEOUT_MS,
            onUploadProgress: (event) => setProgress((current) => (current === null ? null : (event.progress ?? 0))),
          },
          [body, file.uri],
        );
      } finally {
        setProgress(null);
      }
    };
    return [send, progress];
  };
}

const AS_FILE = { responseType: 'arraybuffer', timeout: TRANSFER_TIMEOUT_MS } as const;

/** Fetches the bytes at a path from the server's root, such as a report's `fileUrl`. */
export function useFetchFile(): (url: string) => Promise<ArrayBuffer> {
  const store = useAppStore();
  return useCallback((url) => sendSignedIn(store, { ...AS_FILE, url }), [store]);
}

/** The hook that fetches the bytes of a route's file. */
export function fileQuery<R extends Route & { response: string }>(
  route: R,
): () => (...args: RequestArguments<R>) => Promise<ArrayBuffer> {
  return function useFileQuery() {
    const store = useAppStore();
    return (...[request]) => {
      const parts = request as RequestParts | undefined;
      return sendSignedIn(store, {
        ...AS_FILE,
        method: route.method,
        url: urlOf(route.path, parts),
        data: parts?.body,
      });
    };
  };
}

/** The hook that saves a route's file under a name: a download on the web, the share sheet on a phone. */
export function download<R extends Route & { response: string }>(
  route: R,
): () => (fileName: string, ...args: RequestArguments<R>) => Promise<void> {
  const useFileQuery = fileQuery(route);
  return function useDownload() {
    const fetchFile = useFileQuery();
    return async (fileName, ...args) =>
      saveFile(fileName.replace(/[\\/:*?"<>|%#]/g, '-'), route.response, await fetchFile(...args));
  };
}
