import { subscribe } from 'node:diagnostics_channel';
import { describe, expect, test } from 'vitest';
import { ROLES } from '@shared/roles';
import { allEndpoints } from '../features';
import { ApiClient, ok } from '../testing/api-client';
import { listSchemes } from '../testing/statements';
import { startTestServer } from '../testing/test-server';
import { recordsOf } from './testing/records';
import { fills, idFieldsOf, nameOf, sampleOf, send } from './testing/requests';
import { SAMPLES } from './testing/samples';

const registered = [];
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => registered.push(...[method].flat().map((verb) => `${verb} ${url}`))),
);
const { db, url, stranger, newFirm } = await startTestServer();
const [home, away] = [await newFirm(), await newFirm()];
await listSchemes(home.admin);

const routes = allEndpoints(undefined).map(({ route }) => route);
const guarded = routes.filter(({ roles }) => roles !== 'public');
/** The admin's scope is the whole firm, so there is no neighbour to keep out. */
const scopedRoles = (route) => route.roles.filter((role) => role !== 'admin');
const withIds = guarded.filter((route) => scopedRoles(route).length > 0 && idFieldsOf(route).length > 0);
const cases = (list) => list.map((route) => [nameOf(route), route]);

const neighbour = recordsOf(away, db);
/** Another client of the caller's own advisor and teams. */
const sibling = recordsOf({ ...home, client: await home.addClient() }, db);
/** Every client may read what the firm publishes. */
const SHARED_KINDS = ['publishedArticle'];

test('every registered route has a contract, and only signing in, health, the firm and the API document are public', () => {
  const withoutContract = registered.filter(
    (name) => !name.startsWith('HEAD') && !routes.some((route) => nameOf(route) === name.replace('/api', '')),
  );
  expect(withoutContract).toEqual(['GET /api/openapi.json', 'GET /*']);
  expect(routes.filter(({ roles }) => roles === 'public').map(({ path }) => path)).toEqual([
    '/auth/login',
    '/auth/otp/request',
    '/auth/otp/verify',
    '/auth/refresh',
    '/auth/logout',
    '/health',
    '/firm',
  ]);
});

test('an admin reaches no holding, figure or report', () => {
  const money =
    /^\/(holdings|transactions|funds|portfolio|sips|statements|reports|reviews|me\/dashboard)|\/(positions|folios)$/;
  expect(guarded.filter(({ path, roles }) => money.test(path) && roles.includes('admin')).map(nameOf)).toEqual([]);
});

test('no token, a forged one and a disabled account get 401 everywhere, and a role without the route 403', async () => {
  const disabled = await home.addClient();
  await ok(home.admin.patch(`/users/${disabled.id}`, { disabled: true }));
  const forged = new ApiClient(url, home.admin.token.replace(/[^.]+$/, home.client.token.split('.')[2]));

  for (const route of guarded) {
    const outsiders = ROLES.filter((role) => !route.roles.includes(role)).map((role) => home[role]);
    const replies = await Promise.all([stranger, forged, disabled, ...outsiders].map((caller) => send(caller, route)));
    expect(
      replies.map(({ status }) => status),
      nameOf(route),
    ).toEqual([401, 401, 401, ...outsiders.map(() => 403)]);
  }
});

describe("a neighbour's ids are not found, in a request that succeeds with the caller's own", () => {
  test.each(cases(withIds))('%s', async (_, route) => {
    const samples = [];
    for (const role of scopedRoles(route)) {
      const own = recordsOf(home, db);
      const used = new Set();
      const sample = await sampleOf(route, (kind) => used.add(kind) && own(kind), role, home);
      const kinds = [...used].filter((kind) => !SHARED_KINDS.includes(kind));

      // Each id alone, then all together.
      for (const swapped of [...kinds.map((kind) => [kind]), ...(kinds.length > 1 ? [kinds] : [])]) {
        for (const other of role === 'client' ? [neighbour, sibling] : [neighbour]) {
          const mixed = await sampleOf(route, (kind) => (swapped.includes(kind) ? other : own)(kind), role, home);
          expect.soft((await send(home[role], route, mixed)).status, `${role} with another's ${swapped}`).toBe(404);
        }
      }
      await ok(send(home[role], route, sample));
      samples.push(sample);
    }
    const untried = idFieldsOf(route).filter((field) => !samples.some((sample) => fills(sample, field)));
    expect(untried, 'Add these ids to the sample in testing/samples.ts').toEqual([]);
  });
});

describe("a list holds nothing of a neighbour's", () => {
  const idsOf = async (records, except) => {
    const ids = [];
    for (const kind of records.kinds) if (!except.includes(kind)) ids.push(await records(kind));
    return ids;
  };
  const lists = guarded.filter((route) => route.method === 'GET' && !route.params && scopedRoles(route).length > 0);

  test.each(cases(lists))('%s', async (_, route) => {
    // Clients are meant to see all of the firm's staff.
    const open = [...SHARED_KINDS, 'dealer', 'owner'];
    const [theirs, siblings] = [await idsOf(neighbour, open), await idsOf(sibling, open)];
    for (const role of scopedRoles(route)) {
      const { query: required } = (await SAMPLES[nameOf(route)]?.(recordsOf(home, db), role, home)) ?? {};
      const queries = idFieldsOf(route).includes('query.clientId') ? [{}, { clientId: home.client.id }] : [{}];
      const replies = await Promise.all(
        queries.map((query) => send(home[role], route, { query: { ...required, ...query, limit: '200' } })),
      );
      expect(replies.at(-1).status).toBe(200);
      const text = replies.map(({ body }) => (Buffer.isBuffer(body) ? body : JSON.stringify(body))).join();
      expect(
        [...theirs, ...(role === 'client' ? siblings : [])].filter((id) => text.includes(id)),
        role,
      ).toEqual([]);
    }
  });
});

test('staff lose a reassigned client on their next request, and the new staff gain them', async () => {
  const moving = { ...home, client: await home.addClient() };
  const records = recordsOf(moving, db);
  const reads = [];
  for (const route of withIds.filter(({ method, path }) => method === 'GET' && !path.startsWith('/articles'))) {
    for (const role of scopedRoles(route).filter((role) => role !== 'client')) {
      const sample = await sampleOf(route, records, role, moving);
      // The former team's members do not move with the client.
      delete sample.query?.ownerId;
      await ok(send(home[role], route, sample));
      reads.push({ route, role, sample });
    }
  }

  const { advisor, executionTeamEmail, schedulingTeamEmail } = away;
  await ok(
    home.admin.patch(`/users/${moving.client.id}`, { advisorId: advisor.id, executionTeamEmail, schedulingTeamEmail }),
  );
  for (const { route, role, sample } of reads) {
    const replies = await Promise.all([home, away].map((firm) => send(firm[role], route, sample)));
    expect(
      replies.map(({ status }) => status),
      `${role} ${nameOf(route)}`,
    ).toEqual([404, 200]);
  }
});
