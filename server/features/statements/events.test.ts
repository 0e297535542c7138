import { beforeEach, expect, test } from 'vitest';
import { ok } from '../../testing/api-client';
import { uploadNavs } from '../../testing/nav-files';
import { StatementImporter, listSchemes, SCHEMES, statementOf } from '../../testing/statements';
import { startTestServer } from '../../testing/test-server';

const firm = await (await startTestServer()).newFirm();
await listSchemes(firm.admin);

let desk: StatementImporter;
beforeEach(async () => {
  desk = await StatementImporter.forNewClient(firm);
});

test("stamp duty is added to that day's purchase in that fund", async () => {
  await desk.commit(
    statementOf(
      '2025-01-06 A Stamp Duty,,,0.05',
      '2025-01-06 A Purchase,99.995,100,9999.50',
      '2025-01-06 A SIP,9.9995,100,999.95',
      '2025-01-06 B Purchase,10,100,1000',
      '2025-01-06 A *** Stamp Duty ***,,,0.50',
    ),
  );
  expect(await desk.ledger()).toEqual([
    '2025-01-06 buy cash 99.995 10000.00',
    '2025-01-06 buy sip 9.9995 1000.00',
    '2025-01-06 buy cash 10.000 1000.00',
  ]);
});

test('stamp duty raises both halves of a reinvested dividend', async () => {
  await desk.commit(statementOf('2025-01-06 C IDCW Reinvest,99.995,10,999.95', '2025-01-06 C STAMP_DUTY_TAX,,,0.05'));
  expect(await desk.ledger()).toEqual([
    '2025-01-06 dividend reinvest 0.000 1000.00',
    '2025-01-06 buy reinvest 99.995 1000.00',
  ]);
});

test('STT and TDS rows are ignored', async () => {
  const preview = await desk.commit(
    statementOf(
      '2025-01-06 A Purchase,100,50,5000',
      '2025-02-06 A Redemption less TDS and STT,-100,60,-5899.94',
      '2025-02-06 A *** STT Paid ***,,,0.06',
      '2025-02-06 A TDS_TAX,,,100',
    ),
  );
  expect(preview).toMatchObject({ added: 2, skipped: 2 });
  expect((await desk.portfolio()).realizedGainInr).toBe('899.94');
});

test.each(['Reversal', 'SIP Rejection', 'Purchase Dishonoured', 'SIP Insufficient Balance', 'Payment not received'])(
  '“%s” cancels the instalment and its duty, and is no sale',
  async (wording) => {
    await desk.commit(
      statementOf(
        '2025-01-06 A Purchase,100,50,5000',
        '2025-02-06 A SIP,50,100,5000',
        '2025-02-06 A Stamp Duty,,,0.25',
        `2025-02-10 A ${wording},-50,100,-5000`,
        '2025-02-10 A Stamp Duty,,,-0.25',
      ),
    );
    expect(await desk.portfolio()).toMatchObject({
      totalInvestedInr: '5000.00',
      realizedGainInr: '0.00',
      funds: [{ units: '100.000' }],
    });
  },
);

test('a rejected redemption and a reversed reinvestment are cancelled too', async () => {
  await desk.commit(
    statementOf(
      '2025-01-06 C Purchase,100,10,1000',
      '2025-02-06 C Redemption,-40,10,-400',
      '2025-02-07 C Redemption Rejection,40,10,400',
      '2025-03-06 C Div. Reinvested,5,10,50',
      '2025-03-07 C Div. Reinvested,-5,10,-50',
    ),
  );
  expect(await desk.portfolio()).toMatchObject({ dividendsInr: '0.00', funds: [{ units: '100.000' }] });
});

test.each(['IDCW Paid', 'Dividend Payout Reversal', 'REVERSAL'])(
  'a negative “%s” cancels that payout',
  async (wording) => {
    await desk.commit(
      statementOf(
        '2025-01-06 C Purchase,100,10,1000',
        '2025-03-06 C IDCW Paid @ Rs.5.00 per unit,0,0,500',
        `2025-03-06 C ${wording},0,0,-500`,
        '2025-03-06 C IDCW Paid,0,0,550',
      ),
    );
    expect((await desk.portfolio()).dividendsInr).toBe('550.00');
  },
);

test('a merger carries its cost, which follows later edits to the old fund', async () => {
  await desk.commit(
    statementOf(
      '2025-01-06 A Purchase,100,10,1000',
      '2025-03-06 A Switch Out - Merger,-100,15,-1500',
      '2025-03-06 B Switch In - Merger,50,30,1500',
      '2025-04-07 B Redemption,-50,32,-1600',
    ),
  );
  const { funds, ...figures } = await desk.portfolio();
  expect(figures).toMatchObject({ totalInvestedInr: '1000.00', realizedGainInr: '600.00' });
  const old = funds.find(({ schemeCode }) => schemeCode === SCHEMES.A.code);
  expect(old.realizedGainInr).toBe('0.00');

  const purchase = (await ok(desk.client.get(`/funds/${old.id}/transactions`))).items.at(-1);
  await ok(firm.advisor.patch(`/transactions/${purchase.id}`, { amountInr: '1010' }));
  expect((await desk.portfolio()).realizedGainInr).toBe('590.00');
});

test('a switch realizes gain, and each leg names the other fund', async () => {
  await desk.commit(
    statementOf(
      '2025-01-06 A Purchase,100,10,1000',
      '2025-03-06 A Switch Over Out,100,15,1500',
      '2025-03-07 C S T P In,149.993,10,1499.93',
    ),
  );
  const { funds, realizedGainInr } = await desk.portfolio();
  const { id } = funds.find(({ schemeCode }) => schemeCode === SCHEMES.C.code);
  const [arrival] = (await ok(desk.client.get(`/funds/${id}/transactions`))).items;
  expect([realizedGainInr, arrival.counterpart.name]).toEqual(['500.00', SCHEMES.A.name]);
});

test('bonus and segregated units cost nothing', async () => {
  await desk.commit(statementOf('2025-01-06 A Bonus Units,10,50,500', '2025-01-06 B SEGREGATION,20,,'));
  expect(await desk.ledger()).toEqual(['2025-01-06 buy bonus 10.000 0.00', '2025-01-06 buy segregation 20.000 0.00']);
});

test('a redemption of up to 0.001 units too many closes the holding, and matches itself again', async () => {
  const file = statementOf('2025-01-06 A Purchase,100,50,5000', '2025-02-06 A Redemption,100.001,60,6000.06');
  await desk.commit(file);
  expect((await desk.portfolio()).funds).toMatchObject([{ units: '0.000', closed: true, realizedGainInr: '1000.06' }]);
  expect(await desk.commit(file)).toMatchObject({ added: 0, duplicates: 2 });
});

const CHANGES = {
  'no rows': [],
  'two rows': ['Face Value Change - Debit,1000,28.5603,28560.30', 'Face Value Change - Credit,10,2857.24,28572.40'],
  'one row': ['Change in face value from 10 to 1000,-990,,'],
  'a switch into itself': ['Switch Out,-1000,28.5603,-28560.30', 'Switch In,10,2857.24,28572.40'],
};

test.each(Object.keys(CHANGES))(
  'units change with the face value, where the statement has %s for it',
  async (shown) => {
    const navs = { '2015-08-28': '28.5603', '2015-08-30': '2857.24' };
    await uploadNavs(
      firm.admin,
      Object.entries(navs).map(([date, nav]) => ({ ...SCHEMES.C, date, nav })),
    );
    const rows = ['2015-08-03 C Purchase,1000,28,28000', ...CHANGES[shown].map((row) => `2015-08-30 C ${row}`)];
    await desk.commit(statementOf(...rows));
    expect(await desk.portfolio()).toMatchObject({
      currentValueInr: '28572.40',
      totalInvestedInr: '28000.00',
      realizedGainInr: '0.00',
      funds: [{ units: '10.000' }],
    });

    const sale = (units) => desk.preview(statementOf(...rows, `2015-09-07 C Redemption,${units},2860,`));
    expect(await sale(10)).toMatchObject({ added: 1, problems: [], funds: [{ closingUnits: '0.000' }] });
    expect((await sale(11)).funds[0].missing.units).toBe('100.000');
  },
);
