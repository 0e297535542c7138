/** The lines above a scheme's rows: its folio, its holder, and its name, which wraps anywhere. */
import type { TextLine } from '../../../../platform/tabular/pdf-text';

export interface Folio {
  folio: string;
  pan: string;
  holder: string;
}

export interface SchemeHeading extends Folio {
  productCode: string;
  name: string;
  isin: string;
}

const FOLIO = /^Folio No ?:? ?([\dA-Z]+(?: ?\/ ?\d+)?)/i;
const PAN = /\bPAN ?: ?([A-Z]{5}\d{4}[A-Z])\b/;
const PRODUCT_CODE = /^([A-Z\d]{1,12}(?: [A-Z\d]{1,6})?)-\s?(?=\S)/;
const SCHEME_MARK = /\bISIN ?:|\(Advisor\b|\bRegistrar ?:/i;
/** It stands at the right of the name's lines, and so lands in the middle of the name or the ISIN. */
const REGISTRAR = / ?Registrar ?:.*$| ?\b(CAMS|KFINTECH|KARVY|FTAMIL)$/i;
const AFTER_NAME = /[ -]*(I ?S ?I ?N ?:|\(Advisor\b|\((Non[- ]*)?Demat ?\)).*$/i;
const NOT_HEADING = /^(Nominee|KYC\b|PAN ?:)/i;

/** Reads the lines since the last scheme's close. A folio's later schemes may not repeat the folio. */
export function readSchemeHeading(lines: readonly TextLine[], previous: Folio | undefined): SchemeHeading | null {
  const all = lines.map(({ text }) => text);
  const folioAt = all.findLastIndex((text) => FOLIO.test(text));
  const texts = all.slice(folioAt + 1);
  const markAt = texts.findIndex((text) => SCHEME_MARK.test(text));
  const codeAt = texts.findLastIndex((text, at) => (markAt < 0 || at <= markAt) && PRODUCT_CODE.test(text));
  const nameAt = codeAt < 0 ? markAt : codeAt;

  const folio = FOLIO.exec(all[folioAt] ?? '')?.[1];
  const pan = PAN.exec(all[folioAt] ?? '')?.[1] ?? '';
  const holder = texts.slice(0, nameAt).find((text) => !NOT_HEADING.test(text)) ?? '';
  const owner = folio ? { folio, pan, holder } : previous;
  if (nameAt < 0 || !owner) return null;

  const nomineesAt = texts.findIndex((text, at) => at > nameAt && NOT_HEADING.test(text));
  const heading = texts
    .slice(nameAt, nomineesAt < 0 ? undefined : nomineesAt)
    .map((text) => text.replace(REGISTRAR, ''))
    .join(' ');
  return {
    ...owner,
    productCode: PRODUCT_CODE.exec(heading)?.[1] ?? '',
    name: heading.replace(PRODUCT_CODE, '').replace(AFTER_NAME, '').trim(),
    isin: /ISIN:(IN[A-Z\d]{10})/.exec(heading.replaceAll(' ', ''))?.[1] ?? '',
  };
}
