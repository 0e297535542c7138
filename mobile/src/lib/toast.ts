import { failureOf, isTransient } from './errors';
import { createSignal } from './signal';

export interface ToastMessage {
  text: string;
  isError?: boolean;
  retry?: () => unknown;
}

export const currentToast = createSignal<ToastMessage | null>(null);

/** Says briefly that something worked. */
export const toast = (text: string): void => currentToast.set({ text });

/** Says what went wrong, with Retry where that could help. */
export function toastError(error: unknown, retry?: () => unknown): void {
  const failure = failureOf(error);
  // A 401 already leads to the sign-in screen, which explains it.
  if (failure.status === 401) return;
  const text = Object.values(failure.fields ?? {})[0] ?? failure.message;
  currentToast.set({ text, isError: true, retry: isTransient(failure) ? retry : undefined });
}
