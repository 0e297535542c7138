export const MASK = '••••';

const NUMBER = String.raw`\d(?:[\d,]*\d)?(?:\.\d+)?`;
const CURRENCY = String.raw`[₹$€£]|\b(?:rs\.?|inr|usd)`;
const UNIT = String.raw`\s?(?:(?:k|l|lacs?|lakhs?|cr|crores?|thousand|million|rupees|rs|inr)\b|लाख|करोड़|हज़ार|हजार|/-)`;
const FIGURE = new RegExp(String.raw`((?:${CURRENCY})\s?)?(${NUMBER})(${UNIT})?`, 'gi');

/** A NAV is public, and is the only figure that is written with four decimals or more. */
const NAV = /\.\d{4}/;
/** Without a currency or a unit, a number is taken for an amount by its size. */
const SIZEABLE = /^(?:\d{1,3}(?:,\d{2,3})*,\d{3}|[1-9]\d{3,8})(?:\.\d+)?$/;
/** 2000 is more often an instalment than a year. */
const YEAR = /^(?:19\d\d|20(?!00)\d\d)$/;
const BEFORE_A_REFERENCE = /(?:[\w/#+]|[a-z]-|\+\d+ (?:\d+ )?|\b(?:folio|code|no\.?|number):? )$/i;
const AFTER_A_REFERENCE = /^(?:[a-z%]|\/\d| \d{4})/i;

/** Hides the amounts in what someone wrote: `₹50,000`, `Rs 5000`, `1.5 lakh`, `25k`, `1,50,000` or `25000`. */
export const maskAmounts = (text: string): string =>
  text.replace(FIGURE, (figure: string, currency = '', number: string, unit: string | undefined, at: number) => {
    const isBareAmount =
      figure !== text &&
      SIZEABLE.test(number) &&
      !YEAR.test(number) &&
      !BEFORE_A_REFERENCE.test(text.slice(Math.max(0, at - 16), at)) &&
      !AFTER_A_REFERENCE.test(text.slice(at + figure.length));
    return unit || (!NAV.test(number) && (currency || isBareAmount)) ? `${currency}${MASK}` : figure;
  });
