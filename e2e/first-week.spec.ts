/** A firm's first week on an empty installation, by the screens and the emails alone. */
import { addDays, today } from '../shared/dates';
import { formatDate } from '../shared/format';
import { ADMIN_EMAIL, PASSWORD } from '../server/testing/firm';
import { dailyNavFile } from '../server/testing/nav-files';
import { makePdf } from '../server/testing/pdf';
import { expect, openTab, PHONE } from './support';
import { test } from './support/installation';
import { Person } from './support/person';
import { reportPage } from './support/reports';

const [FUND, INDEX] = ['Kadamba Flexi Cap Fund', 'Palash Index Fund'];
const [CLIENT, EXECUTION, SCHEDULING] = ['client@home.example', 'desk@firm.example', 'diary@firm.example'];
const BOUGHT_ON = addDays(today(), -400);
const STATEMENT = `Date,Scheme Code,Scheme Name,Folio,Type,Units,NAV,Amount\n${BOUGHT_ON},1,${FUND},77,Purchase,100,50,5000`;
const NAV_HISTORY = [
  'date,nav',
  ...Array.from({ length: 400 }, (_, day) => `${addDays(BOUGHT_ON, day)},${(50 + day / 40).toFixed(4)}`),
].join('\n');
const DAILY_NAVS = dailyNavFile([
  { code: '1', name: FUND, nav: '60', date: today() },
  { code: '2', name: INDEX, nav: '22', date: today() },
]);

test('a firm’s first week', async ({ browser, installation, signedIn }) => {
  test.slow();
  const mailed = async (address, pattern) => {
    const find = () =>
      installation.inbox.received.flatMap(({ to, text }) => (to.includes(address) && text.match(pattern)) || [])[0];
    await expect.poll(find).toBeTruthy();
    return find();
  };

  await test.step('the admin follows the first steps', async () => {
    const admin = await signedIn(ADMIN_EMAIL);
    for (const [step, name, team] of [
      ['Add an advisor', 'advisor'],
      ['an execution team', 'execution', EXECUTION],
      ['a scheduling team', 'scheduling', SCHEDULING],
    ]) {
      await admin.tap(step);
      const details = { Name: `Demo ${name}`, Email: `${name}@firm.example`, ...(team && { 'Team email': team }) };
      await admin.enter({ ...details, 'First password (optional)': PASSWORD });
    }
    await expect(admin.page.getByText('Done', { exact: true })).toHaveCount(3);
    await admin.tap('Add the first client');
    await admin.enter({ Name: 'Demo Client A', Email: CLIENT });
    await expect(admin.sees('Advised by Demo advisor')).toBeVisible();
    await expect(admin.sees('First steps')).toBeHidden();
  });

  const advisor = await signedIn('advisor@firm.example');
  await test.step('the advisor starts with the statement, and is sent for the NAVs', async () => {
    await expect(advisor.sees('Load AMFI’s daily NAV file')).toBeVisible();
    await advisor.tap('Demo Client A');
    await advisor.tap('Import statement');
    await advisor.chooseFile('Choose a file', 'statement.csv', STATEMENT);
    await expect(advisor.sees('1 problem to settle')).toBeVisible();
    await advisor.tap('Upload NAVs');
    await advisor.chooseFile('Upload NAV file', 'statement.csv', STATEMENT);
    await expect(advisor.sees('as a statement does')).toBeVisible();
    await advisor.chooseFile('Upload NAV file', 'NAVAll.txt', DAILY_NAVS);
    await expect(advisor.sees('NAVAll.txt is loaded')).toBeVisible();
    await openTab(advisor.page, 'Clients');
    await advisor.tap('Import 1 row');

    await expect(advisor.sees('NAV history is missing for 1 scheme')).toBeVisible();
    await advisor.tap('Upload NAVs');
    await expect(advisor.sees(`Upload its NAVs from ${formatDate(BOUGHT_ON)}`)).toBeVisible();
    await advisor.chooseFile('Upload NAV file', 'history.csv', NAV_HISTORY);
    await advisor.pickScheme(FUND);
    await advisor.tapInSheet('Store NAVs');
    await expect(advisor.sees('NAV history missing')).toBeHidden();
    await advisor.tap('Benchmark');
    await advisor.tap('Choose a scheme');
    await advisor.pickScheme(INDEX);
    await expect(advisor.sees('AMFI code 2')).toBeVisible();
  });

  await test.step('the advisor publishes a report and gives advice', async () => {
    await openTab(advisor.page, 'Clients');
    await advisor.tap('Back');
    await advisor.tap('Reports');
    await advisor.tap('New report');
    await expect(advisor.page).toHaveURL(/reports\/new$/);
    await advisor.page.reload();
    await advisor.chooseFile('PDF', 'plan.pdf', await makePdf('Your first plan'));
    await advisor.enter({ Title: 'First plan', 'Period end': '03/04/2026' });
    await expect(advisor.heading('Reports')).toBeVisible();
    await expect(advisor.sees('To 3 Apr 2026')).toBeVisible();
    await advisor.tap('Back');

    await advisor.tap('Recommendations');
    await advisor.tap('New recommendation');
    await advisor.page.getByRole('radio', { name: 'Other advice' }).click();
    await advisor.tap('Scheme');
    await advisor.pickScheme(FUND);
    await advisor.enter({ Rationale: 'It is below its share.', Title: 'Top up', 'Amount (optional)': '3,000' });
    await expect(advisor.heading('Recommendation')).toBeVisible();
    await advisor.tap('Back');
    await advisor.tap('New recommendation');
    await advisor.page.getByRole('radio', { name: 'Other advice' }).click();
    await advisor.enter({ Rationale: 'For the family.', Title: 'Buy term cover', Instrument: 'Term plan' });
    await expect(advisor.heading('Recommendation')).toBeVisible();
  });

  const client = await Person.arrive(browser, PHONE, await mailed(CLIENT, /http\S+/));
  await test.step('the client signs in by code, though the page reloads meanwhile, and reads', async () => {
    await client.enter({ Email: CLIENT });
    const code = await mailed(CLIENT, /(?<=code is )\d{6}/);
    await client.page.reload();
    await client.field('Email').fill(CLIENT);
    await client.tap('I have one already');
    await client.enter({ Code: code });
    await client.enter({ 'New password': PASSWORD });
    await expect(client.sees('₹6,000.00')).toBeVisible();
    await client.tap('First plan');
    await expect(reportPage(client.page, 'Page 1')).toContainText('Your first plan');
    await client.page.goBack();
    await expect(client.heading('Dashboard')).toBeVisible();
  });

  await test.step('the client decides, books a meeting and raises a request', async () => {
    await openTab(client.page, 'Advice');
    await client.tap('Buy term cover');
    await client.tap('Reject');
    await client.field('Reason').fill('I have cover at work.');
    await client.tapInSheet('Reject');
    await client.page.getByRole('tab', { name: 'Pending' }).click();
    await client.tap('Top up');
    await client.tap('Approve');
    await client.tapInSheet('Approve');
    await expect(client.sees('Not started')).toBeVisible();

    await openTab(client.page, 'Dashboard');
    await client.tap('No review booked');
    await client.tap('Request meeting');
    await client.page.getByRole('button', { name: 'Send request' }).dblclick();
    await expect(client.page.getByRole('button', { name: /Session \d/ })).toHaveCount(1);
    await client.page.goto('/requests/new');
    await client.enter({ Description: 'I have a new account.', Subject: 'Change my bank' });
    await expect(client.page.getByRole('button', { name: /Change my bank.*Open/ })).toBeVisible();
  });

  await test.step('scheduling confirms from its email, and the client hears', async () => {
    const scheduling = await signedIn('scheduling@firm.example', await mailed(SCHEDULING, /http\S+/));
    await scheduling.tap('Confirm session');
    await client.page.goto(await mailed(CLIENT, /(?<=is confirmed[^]*)http\S+/));
    await expect(client.sees('Scheduled')).toBeVisible();
  });

  await test.step('execution records the purchase from its email, and it reaches the portfolio', async () => {
    const execution = await signedIn('execution@firm.example', await mailed(EXECUTION, /http\S+/));
    await execution.tap('More options');
    await execution.tapInSheet('Record trade');
    await execution.page.getByRole('radio', { name: 'Purchase' }).click();
    await execution.enter({ NAV: '60' });
    await expect(execution.heading('Action')).toBeVisible();

    await client.page.goto('/portfolio');
    await expect(client.sees('₹9,000.00')).toBeVisible();
    await advisor.page.reload();
    await advisor.tap('Back');
    await advisor.tap('Back');
    await advisor.tap('Audit log');
    await expect(advisor.sees(/Units 50.000 .*Amount ₹3,000.00\s+Demo execution/)).toBeVisible();
  });
});

test.describe('with no mail server', () => {
  test.use({ hasMailServer: false });

  test('the admin is told, and promised no invitation', async ({ signedIn }) => {
    const admin = await signedIn(ADMIN_EMAIL);
    await expect(admin.sees('No mail server is set')).toBeVisible();
    await admin.tap('Add an advisor');
    await expect(admin.sees('only with a password that you give them')).toBeVisible();
  });
});
