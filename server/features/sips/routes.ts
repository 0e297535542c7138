import { eq } from 'drizzle-orm';
import { DONE } from '@shared/contracts/answers';
import { sipRoutes } from '@shared/contracts/sips';
import { today } from '@shared/dates';
import { resolveClient } from '../../access/scope';
import { endpoint } from '../../http/endpoint';
import { notFound } from '../../http/errors';
import { only } from '../../platform/db/sql';
import { findFund } from '../holdings/queries';
import { lockHolding } from '../holdings/service';
import { anchoredOn, withTerms } from './schedule';
import { getSip, listSips, lockSip, settleInstalment } from './service';
import { sips } from './tables';

export const sipEndpoints = [
  endpoint(sipRoutes.list, async ({ db, caller, query }) => {
    const list = await listSips(db, await resolveClient(db, caller, query.clientId));
    return caller.role === 'client' ? { ...list, items: list.items.map((sip) => ({ ...sip, due: [] })) } : list;
  }),

  endpoint(sipRoutes.create, async ({ db, caller, body: { nextDate, status = 'active', ...body } }) => {
    await lockHolding(db, caller, body.holdingId);
    const { clientId } = await findFund(db, caller, body.holdingId);
    if (body.clientId && body.clientId !== clientId) throw notFound();
    const { id } = only(
      await db
        .insert(sips)
        .values({ ...body, status, ...anchoredOn(nextDate) })
        .returning(),
    );
    return getSip(db, { id, clientId });
  }),

  endpoint(sipRoutes.update, async ({ db, caller, params, body }) => {
    const sip = await lockSip(db, caller, params.id);
    // A form sends back the date that it showed, and 28 February must not end a run of 31sts.
    const nextDate = body.nextDate === (await getSip(db, sip)).nextDate ? undefined : body.nextDate;
    await db
      .update(sips)
      .set(withTerms(sip, { ...body, nextDate }, today()))
      .where(eq(sips.id, sip.id));
    return getSip(db, sip);
  }),

  endpoint(sipRoutes.remove, async ({ db, caller, params }) => {
    await db.delete(sips).where(eq(sips.id, (await lockSip(db, caller, params.id)).id));
    return DONE;
  }),

  endpoint(sipRoutes.settle, async ({ db, caller, params, body }) => {
    const sip = await lockSip(db, caller, params.id);
    await settleInstalment(db, sip, body.date, body.skipped ?? false);
    return getSip(db, sip);
  }),
];
