import { getLinkingURL } from 'expo-linking';

let spentLink: string | null = null;

/** The link that last opened the app. It waits through sign-in, so that the user lands where it points. */
export function currentLink(): string | null {
  const link = getLinkingURL();
  return link === spentLink ? null : link;
}

/** Makes the next person to sign in start at their own first screen. */
export function forgetLocation(): void {
  spentLink = getLinkingURL();
}
