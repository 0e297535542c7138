import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { Platform, type TextStyle } from 'react-native';

export const FONT_FILES = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold, Inter_800ExtraBold };

// Phones fall back by themselves for scripts that Inter lacks; a browser has to be told.
const family = (name: keyof typeof FONT_FILES): string => (Platform.OS === 'web' ? `${name}, sans-serif` : name);

export const fonts = {
  regular: family('Inter_400Regular'),
  medium: family('Inter_500Medium'),
  semibold: family('Inter_600SemiBold'),
  bold: family('Inter_700Bold'),
  extrabold: family('Inter_800ExtraBold'),
};
export type Weight = keyof typeof fonts;

export const typography = {
  hero: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 41, letterSpacing: -0.8 },
  title: { fontFamily: fonts.extrabold, fontSize: 28, lineHeight: 34, letterSpacing: -0.8 },
  figure: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.5 },
  subheading: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.15 },
  prose: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22, letterSpacing: -0.1 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20, letterSpacing: -0.08 },
  strong: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20, letterSpacing: -0.08 },
  label: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18, letterSpacing: -0.04 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17 },
  micro: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 15 },
  section: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 16, letterSpacing: 0.7, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;
