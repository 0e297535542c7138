import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { type Colors, PALETTES, type Scheme, SMALL_PHONE_UNDER, WIDE_FROM } from './tokens';

export * from './tokens';
export * from './type';

export const SchemeContext = createContext<Scheme>('light');

export const useColors = (): Colors => PALETTES[useContext(SchemeContext)];

export const useIsWide = (): boolean => useWindowDimensions().width >= WIDE_FROM;

/** Too narrow for ornament, by its width or by the size of its text. */
export function useIsSmallPhone(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < SMALL_PHONE_UNDER;
}

/** Builds a style sheet once for each scheme, and returns the hook that picks the current one. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Colors) => T): () => T {
  const sheets: Partial<Record<Scheme, T>> = {};
  const sheetFor = (scheme: Scheme): T => (sheets[scheme] ??= StyleSheet.create(build(PALETTES[scheme])));
  return function useStyles() {
    return sheetFor(useContext(SchemeContext));
  };
}
