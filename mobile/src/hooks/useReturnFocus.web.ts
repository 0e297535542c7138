import { useEffect, useState } from 'react';

/** For a sheet that was opened from another one, which has since closed. */
let openerOnScreen: HTMLElement | undefined;

/** Gives the focus back when a sheet closes. The modal's own return misses any sheet whose field takes focus at once. */
export function useReturnFocus(): void {
  const [opener] = useState(() => document.activeElement as HTMLElement);
  useEffect(() => {
    if (opener.closest('main')) openerOnScreen = opener;
    const giveBack = (): void => {
      if (document.activeElement === document.body) (opener.isConnected ? opener : openerOnScreen)?.focus();
    };
    return () => void setTimeout(giveBack);
  }, [opener]);
}
