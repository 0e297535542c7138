import type { RefObject } from 'react';
import type { Text } from 'react-native';

/** A phone's screen reader moves to a new screen by itself. */
export const useArrivalFocus = (): RefObject<Text | null> | undefined => undefined;
