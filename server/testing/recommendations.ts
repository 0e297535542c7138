import { ok } from './api-client';
import type { Firm } from './firm';

export const RECOMMENDATION = {
  title: 'Add to your large-cap core',
  rationale: 'This fund is below the share that we agreed.',
  instrument: 'Neem Large Cap Index Fund',
  amountInr: '250000.00',
};

type Pair = Pick<Firm, 'advisor' | 'client'>;

export const recommend = ({ advisor, client }: Pair, fields: object = {}): Promise<any> =>
  ok(advisor.post('/recommendations', { clientId: client.id, ...RECOMMENDATION, ...fields }));

/** A recommendation that the client has approved. */
export async function newAction(pair: Pair, fields: object = {}): Promise<any> {
  const { id, version } = await recommend(pair, fields);
  return ok(pair.client.post(`/recommendations/${id}/approve`, { version }));
}

export const move = (staff: Firm['execution'], action: any, actionStatus: string, fields: object = {}) =>
  staff.patch(`/actions/${action.id}`, { actionStatus, version: action.version, ...fields });
