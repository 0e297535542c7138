import { sql } from 'drizzle-orm';
import { DONE } from '@shared/contracts/answers';
import { systemRoutes } from '@shared/contracts/system';
import { endpoint } from '../../http/endpoint';

export const systemEndpoints = [
  endpoint(systemRoutes.health, async ({ db }) => {
    await db.execute(sql`select 1`);
    return DONE;
  }),
];
