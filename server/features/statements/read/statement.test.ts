import { expect, test } from 'vitest';
import { fromPaise, fromUnits } from '@shared/decimal';
import { isSameName } from './investors';
import { readStatement } from './statement';

const HEADER = 'Scheme Name,Date,Transaction Description,Units,NAV,Amount,Status';
const read = (rows, header = HEADER) => {
  const text = [header, ...rows.map((row) => `Kadamba,2025-01-06,${row}`)].join('\n');
  return readStatement(Buffer.from(text), { settlements: {}, remembered: {} });
};

async function outcomesOf(rows) {
  return (await read(rows)).funds[0].readings.map(({ movement: it, skipped }) =>
    it
      ? `${it.effect} ${it.kind} ${it.cause ?? it.origin} ${fromUnits(it.units)} ${fromPaise(it.amount)}`
      : skipped
        ? 'skipped'
        : 'problem',
  );
}

test.each([
  [['S T P Out,-50,80,-4000', 'S T P Out Rej,50,80,4000'], 'reversal sell switch 50.000 4000.00'],
  [['S T P Out,-50,80,-4000', 'S T P Out,50,80,4000'], 'problem'],
  [['Redemption,-50,80,-4000', 'Reversal,50,80,4000'], 'reversal sell cash 50.000 4000.00'],
  [['Redemption,50,80,4000', 'Redemption Rejection,-50,80,-4000'], 'reversal sell cash 50.000 4000.00'],
  [['SIP,50,80,4000', 'SIP Reversal,50,80,4000'], 'reversal buy sip 50.000 4000.00'],
  [['SIP Rejection,-50,80,-4000', 'SIP Rejection,50,80,4000'], 'reinstatement buy sip 50.000 4000.00'],
  [['Reversal,-50,80,-4000', 'Reversal,50,80,4000'], 'reinstatement buy cash 50.000 4000.00'],
  [['Purchase Rejection Reversal,50,80,4000'], 'reinstatement buy cash 50.000 4000.00'],
  [['Dividend Reversal,,,-300', 'Dividend Reversal,,,300'], 'reinstatement dividend cash 0.000 300.00'],
  [['Additional Allotment ref 1,0.025,,'], 'trade buy bonus 0.025 0.00'],
  [['Redemption - residual payment,,,-150'], 'trade dividend residual 0.000 150.00'],
  [['Redemption,,,-150'], 'problem'],
  [['Refund - KYC incomplete,,,5000'], 'skipped'],
  [['SIP Pre-Rejection,0,0,3000'], 'skipped'],
  [['Pledging,-40,75,0'], 'skipped'],
  [['Redemption of pledged units,-40,75,-3000'], 'trade sell cash 40.000 3000.00'],
  [['Buy,40,75,3000,COMPLETE'], 'trade buy cash 40.000 3000.00'],
  [['Buy,40,75,3000,REJECTED'], 'skipped'],
  [['Buy,40,75,3000,Parked'], 'problem'],
])('the last of %j is: %s', async (rows, outcome) => expect((await outcomesOf(rows)).at(-1)).toBe(outcome));

test('STT and TDS stay with their own sale', async () => {
  const rows = [
    'Redemption,-10,80,-799',
    'STT Paid,,,0.01',
    'Redemption,-20,80,-1500',
    'STT Paid,,,0.02',
    'TDS on above,,,99',
  ];
  expect((await read(rows)).funds[0].movements).toMatchObject([
    { stt: 1n, tds: 0n },
    { stt: 2n, tds: 99_00n },
  ]);
});

test("a file says how precise it is, and only a registrar's numbers identify trades", async () => {
  const numbered = HEADER.replace('Status', 'Transaction Number');
  expect(await read(['SIP,71.078,70,4975,T1'], numbered)).toMatchObject({
    isRegistrars: true,
    unitPlaces: 3,
    funds: [{ movements: [{ transactionNumber: 'T1' }] }],
  });
  expect(await read(['SIP,71.08,70,4975,T1'], numbered.replace('Description', 'Type'))).toMatchObject({
    isRegistrars: false,
    unitPlaces: 2,
    funds: [{ movements: [{ transactionNumber: null }] }],
  });
});

test.each([
  ['Mr. RAVI RAO', true],
  ['Rao Ravi', true],
  ['Ravi K Rao', true],
  ['R Rao', false],
  ['Asha Ravi Rao', false],
  ['Ravi Rao HUF', false],
  ['Ravi', false],
])('%s is taken for Ravi Rao: %s', (name, isSame) => expect(isSameName(name, 'Ravi Rao')).toBe(isSame));
