import { useIsFocused } from '@react-navigation/native';
import { type RefObject, useEffect, useRef } from 'react';

/**
 * A ref for a screen's heading. The keyboard's focus is lost with the screen that held it, so the next screen takes it:
 * at this heading, or on coming back, at the control that led away.
 */
export function useArrivalFocus(): RefObject<HTMLElement | null> {
  const heading = useRef<HTMLElement>(null);
  const lastFocused = useRef<HTMLElement>(null);
  const isInView = useIsFocused();

  useEffect(() => {
    const screen = heading.current?.closest('main');
    if (!isInView || !heading.current || !screen) return undefined;
    const holder = document.activeElement?.closest('main');
    if (document.activeElement === document.body || (holder && holder !== screen)) {
      heading.current.tabIndex = -1;
      (lastFocused.current?.isConnected ? lastFocused.current : heading.current).focus({ preventScroll: true });
    }
    const remember = ({ target }: FocusEvent): void => {
      lastFocused.current = target as HTMLElement;
    };
    screen.addEventListener('focusin', remember);
    return () => screen.removeEventListener('focusin', remember);
  }, [isInView]);

  return heading;
}
