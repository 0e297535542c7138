import { sql } from 'drizzle-orm';
import { customType, numeric, uuid } from 'drizzle-orm/pg-core';
import { WHOLE_DIGITS } from '@shared/contracts/fields';
import type { Instant } from '@shared/dates';
import { AMOUNT_PLACES, PRICE_PLACES, UNIT_PLACES } from '@shared/decimal';

/* eslint-disable @typescript-eslint/explicit-module-boundary-types -- Drizzle infers each table's row type from these builders. */

export const primaryId = () => uuid().primaryKey().defaultRandom();

/** A moment, read as ISO 8601 so that a row can be sent as it stands. */
export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});
export const NOW = sql<Instant>`now()`;
export const instantNow = () => instant().notNull().default(NOW);

const exact = (wholeDigits: number, scale: number) => numeric({ precision: wholeDigits + scale, scale });
export const amount = () => exact(WHOLE_DIGITS.amount, AMOUNT_PLACES);
export const units = () => exact(WHOLE_DIGITS.units, UNIT_PLACES);
export const price = () => exact(WHOLE_DIGITS.price, PRICE_PLACES);

export const bytes = customType<{ data: Buffer; driverData: Uint8Array }>({
  dataType: () => 'bytea',
  fromDriver: (value) => Buffer.from(value.buffer, value.byteOffset, value.byteLength),
});
