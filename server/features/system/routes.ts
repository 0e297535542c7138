import { DONE } from '@shared/contracts/responses';
import { systemRoutes } from '@shared/contracts/system';
import { type Endpoint, endpoint, ReadyJson } from '../../http/endpoint';
import { describeApi } from '../../http/openapi';
import { ping } from '../../platform/db/sql';
import { VERSION } from '../../platform/paths';

export const systemEndpoints = [
  endpoint(systemRoutes.health, async ({ db }) => {
    await ping(db);
    return DONE;
  }),
];

export function openApiEndpoint(others: Endpoint[]): Endpoint {
  const routes = [...others.map(({ route }) => route), systemRoutes.openApi];
  let document: ReadyJson | undefined;
  return endpoint(
    systemRoutes.openApi,
    async () => (document ??= new ReadyJson(JSON.stringify(describeApi(routes, VERSION)))),
  );
}
