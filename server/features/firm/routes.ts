import { firmRoutes } from '@shared/contracts/firm';
import { endpoint, stagedEndpoint } from '../../http/endpoint';
import { readLogo } from './logo';
import { changeFirm, getFirm } from './queries';

export const firmEndpoints = [
  endpoint(firmRoutes.get, ({ db }) => getFirm(db)),

  endpoint(firmRoutes.update, ({ db, body }) => changeFirm(db, body)),

  stagedEndpoint(firmRoutes.setLogo, async ({ file }, commit) => {
    const logo = await readLogo(file.content);
    return commit((tx) => changeFirm(tx, { logo }));
  }),

  endpoint(firmRoutes.removeLogo, ({ db }) => changeFirm(db, { logo: null })),
];
