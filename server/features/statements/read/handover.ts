/** Brings a long statement from the thread that read it a few rows at a time, as cloning it whole holds up the server. */
import { setImmediate } from 'node:timers/promises';
import { deserialize, serialize } from 'node:v8';
import type { Reading } from './reading';
import type { Statement } from './statement';

const ROWS_PER_PART = 1000;

export interface PackedStatement {
  withoutRows: Statement;
  /** `fund` is a place among the funds, or -1 for the rows of none. */
  parts: { fund: number; readings: Uint8Array }[];
}

const partsOf = (readings: readonly Reading[], fund: number): PackedStatement['parts'] =>
  Array.from({ length: Math.ceil(readings.length / ROWS_PER_PART) }, (_, part) => ({
    fund,
    readings: serialize(readings.slice(part * ROWS_PER_PART, (part + 1) * ROWS_PER_PART)),
  }));

export const packStatement = ({ funds, otherReadings, ...rest }: Statement): PackedStatement => ({
  withoutRows: { ...rest, funds: funds.map((fund) => ({ ...fund, readings: [], movements: [] })), otherReadings: [] },
  parts: [...funds.flatMap(({ readings }, at) => partsOf(readings, at)), ...partsOf(otherReadings, -1)],
});

export async function unpackStatement({ withoutRows: statement, parts }: PackedStatement): Promise<Statement> {
  for (const part of parts) {
    const fund = statement.funds[part.fund];
    for (const reading of deserialize(part.readings) as Reading[]) {
      (fund?.readings ?? statement.otherReadings).push(reading);
      if ('movement' in reading) fund?.movements.push(reading.movement);
    }
    await setImmediate();
  }
  return statement;
}
