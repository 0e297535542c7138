import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { type Colors, PALETTES, type Scheme, WIDE_FROM } from './tokens';

export * from './tokens';
export * from './type';

export const SchemeContext = createContext<Scheme>('light');

export const useColors = (): Colors => PALETTES[useContext(SchemeContext)];

export const useIsWide = (): boolean => useWindowDimensions().width >= WIDE_FROM;

/** Builds a style sheet once for each scheme, and returns the hook that picks the current one. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Colors) => T): () => T {
  const sheets: Partial<Record<Scheme, T>> = {};
  const sheetFor = (scheme: Scheme): T => (sheets[scheme] ??= StyleSheet.create(build(PALETTES[scheme])));
  return function useStyles() {
    return sheetFor(useContext(SchemeContext));
  };
}
