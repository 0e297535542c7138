import { z } from 'zod';
import { pageQuery, text } from './fields';
import { heldFund } from './orders';
import { listOf } from './responses';
import { route } from './route';

const schemeHolder = heldFund.extend({ clientId: z.string(), clientName: z.string() });
export type SchemeHolder = z.infer<typeof schemeHolder>;

export const bookRoutes = {
  schemeHolders: route({
    method: 'GET',
    path: '/book/schemes/:schemeCode',
    summary: "Which of the advisor's clients hold a scheme, by name, with a row for each folio",
    roles: ['advisor'],
    params: z.object({ schemeCode: text(1, 20) }),
    query: pageQuery,
    response: listOf(schemeHolder).extend({ schemeName: z.string() }),
  }),
};
