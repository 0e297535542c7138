import { PASSWORD } from '../../server/testing/firm';
import { createInstallation } from '../../server/testing/installation';
import { FROM_BUILD, spawnServer } from '../../server/testing/server-process';
import { test as base, DESK } from '.';
import { Person } from './person';

/** Each test has an empty installation of its own, with only the first admin. */
export const test = base.extend({
  hasMailServer: [true, { option: true }],
  // The worker's shared server is not empty, so it is never started.
  baseURL: ({ installation }, provide) => provide(installation.url),
  installation: async ({ hasMailServer }, provide) => {
    const { settings, inbox, remove } = await createInstallation();
    const server = await spawnServer({ ...settings, ...(!hasMailServer && { SMTP_URL: '' }) }, [
      ...FROM_BUILD,
      'serve',
    ]);
    await provide({ url: server.url, inbox });
    await server.stop();
    await remove();
  },
  signedIn: ({ browser }, provide) =>
    provide(async (email, link = '/') => {
      const person = await Person.arrive(browser, DESK, link);
      await person.enter({ Email: email, Password: PASSWORD });
      return person;
    }),
});
