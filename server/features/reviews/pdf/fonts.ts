/** The standard PDF fonts have neither ₹ nor Devanagari, so these are embedded, each cut down to the letters in use. */
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

export const WEIGHTS = { regular: '400Regular', medium: '500Medium', bold: '700Bold' } as const;
export type Weight = keyof typeof WEIGHTS;

const PACKAGES = { Inter: 'inter', NotoSansDevanagari: 'noto-sans-devanagari' } as const;
export type Family = keyof typeof PACKAGES;

/** Inter's alternates and loose accents take most of a review's time to lay out, and composed text needs neither. */
const PLAIN = { calt: false, ccmp: false, mark: false, mkmk: false };

const { resolve } = createRequire(import.meta.url);

/** A font remembers what its glyphs stood for, so each document opens its own. */
export function openFont(family: Family, weight: Weight): Font {
  const path = `@expo-google-fonts/${PACKAGES[family]}/${WEIGHTS[weight]}/${family}_${WEIGHTS[weight]}.ttf`;
  const font = create(readFileSync(resolve(path))) as Font;
  const layout = font.layout.bind(font);
  if (family === 'Inter') font.layout = (text) => layout(text, { ...PLAIN });
  return font;
}

/** With its full stops, and the joiners that shape its half letters. */
const WORD = String.raw`[\p{Script=Devanagari}\u0964\u0965\u200c\u200d]+`;
/** Captures, so that a split leaves Devanagari at the odd places. */
const DEVANAGARI = new RegExp(`(${WORD}(?: ${WORD})*)`, 'u');

export const splitByFamily = (text: string): { run: string; family: Family }[] =>
  text
    .normalize()
    .replace(/\p{Cc}/gu, ' ')
    .split(DEVANAGARI)
    .map((run, index) => ({ run, family: index % 2 === 1 ? 'NotoSansDevanagari' : 'Inter' }) as const)
    .filter(({ run }) => run !== '');
