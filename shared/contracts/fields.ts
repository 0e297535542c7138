/** The rules for each kind of input, declared once for the forms and the server. */
import { z } from 'zod';
import { today } from '../dates';
import { AMOUNT_PLACES, fromScaled, PRICE_PLACES, toScaled, UNIT_PLACES } from '../decimal';
import { groupDigits } from '../format';

export const MEGABYTE = 1024 * 1024;

export const REQUIRED = 'This is required.';
export const NOT_ABOVE_ZERO = 'This must be above zero.';
const orRequired =
  (message: string) =>
  ({ input }: { input?: unknown }): string =>
    input == null || input === '' ? REQUIRED : message;

// PostgreSQL stores neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** Trimmed text, measured in characters as people count them. */
export function text(min: number, max: number): z.ZodString {
  return z
    .string({ error: orRequired('Enter text.') })
    .trim()
    .refine((value) => [...value].length >= min, min === 1 ? REQUIRED : `Enter at least ${min} characters.`)
    .refine((value) => [...value].length <= max, `Enter at most ${groupDigits(max)} characters.`)
    .refine((value) => !UNSTORABLE.test(value), 'This has a character that cannot be stored.');
}

/** A field that may be left out (unchanged) or given as null or blank (empty). */
export function optional<T extends z.ZodType>(
  schema: T,
): z.ZodOptional<z.ZodType<z.output<T> | null, z.input<T> | '' | null>> {
  const blankToNull = (value: z.input<T> | '' | null): unknown =>
    typeof value === 'string' && value.trim() === '' ? null : value;
  return z.preprocess(blankToNull, schema.nullable()).optional() as never;
}

export function oneOf<const T extends readonly string[]>(values: T): z.ZodEnum<z.util.ToEnum<T[number]>> {
  return z.enum(values, { error: ({ input }) => (input ? `Choose one of: ${values.join(', ')}.` : 'Choose one.') });
}

// Commas only where Indian or Western grouping puts them, so that `12,50` is never read as 1250.
const TYPED_NUMBER = /^(?:\d+|\d{1,3}(?:,\d{2,3})*,\d{3}|(?=\.\d))(?:\.\d*)?$/;

function decimalInput(places: number, shownPlaces: number, wholeDigits: number): z.ZodType<string, string | number> {
  const notANumber = 'Enter a number, such as 1,23,456.50.';
  return z.union([z.string().max(40), z.number()], { error: orRequired(notANumber) }).transform((input, context) => {
    const refuse = (message: string): never => {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    };
    const typed = String(input).replace(/^\s*(₹|Rs\.?|INR)?\s*|\s+$/gi, '');
    if (typed === '') return refuse(REQUIRED);
    if (/^[-−]/.test(typed)) return refuse('This cannot be negative.');
    if (!TYPED_NUMBER.test(typed)) return refuse(notANumber);
    const plain = typed.replaceAll(',', '');
    const fraction = plain.split('.')[1] ?? '';
    if (/[1-9]/.test(fraction.slice(places))) return refuse(`Use at most ${places} decimals.`);
    const value = toScaled(plain, places);
    if (value >= 10n ** BigInt(wholeDigits + places)) return refuse('This is too large.');
    return fromScaled(value, places, shownPlaces);
  });
}

/** How many digits each kind of number may have before its point. */
export const WHOLE_DIGITS = { amount: 13, units: 12, price: 7 } as const;

export const amount = decimalInput(AMOUNT_PLACES, AMOUNT_PLACES, WHOLE_DIGITS.amount);
export const units = decimalInput(UNIT_PLACES, 3, WHOLE_DIGITS.units);
/** A NAV or an FX rate. */
export const price = decimalInput(PRICE_PLACES, 2, WHOLE_DIGITS.price);

export const aboveZero = <T extends z.ZodType<string>>(schema: T): T =>
  schema.refine((value) => Number(value) > 0, NOT_ABOVE_ZERO);

export const EARLIEST_DATE = '1960-01-01';
export const date = z.iso
  .date({ error: orRequired('Enter a date as YYYY-MM-DD.'), abort: true })
  .refine((value) => value >= EARLIEST_DATE && value < '2200', 'Check the year.');
export const dateUpToToday = date.refine((value) => value <= today(), 'This cannot be after today.');
export const clockTime = z.iso.time({ precision: -1, error: orRequired('Enter a time as HH:MM.') });

export const id = z.guid({ error: orRequired('This is not an id.') }).toLowerCase();
export const LONGEST_NAME = 120;
export const name = text(1, LONGEST_NAME);
export const email = z
  .string({ error: REQUIRED })
  .trim()
  .toLowerCase()
  .pipe(z.email({ error: orRequired('Enter an email address.') }).max(254));

export const idParams = z.object({ id });
/** Staff name the client; a client is their own. */
export const clientQuery = z.object({ clientId: id.optional() });
/** With no holder, a read is of everyone in the client's account. */
export const holderQuery = clientQuery.extend({ holderId: id.optional() });
export const searchText = text(0, LONGEST_NAME).optional();

export const pageQuery = z.object({
  cursor: z.string().max(1000).optional(),
  limit: z.coerce.number<number>().int().min(1).max(200).default(50),
});

export const moment = z.iso
  .datetime({ offset: true, error: 'Enter a time as 2026-04-01T10:30:00+05:30.' })
  .refine((value) => date.safeParse(value.slice(0, 10)).success, 'Check the year.');
