export const currentLink = (): string | null => window.location.href;

export function forgetLocation(): void {
  window.history.replaceState(null, '', '/');
}
