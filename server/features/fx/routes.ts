import { DONE } from '@shared/contracts/responses';
import { fxRoutes } from '@shared/contracts/fx';
import { BASE_CURRENCY } from '@shared/fx';
import { endpoint } from '../../http/endpoint';
import { conflict, invalid } from '../../http/errors';
import { wholeList } from '../../http/paging';
import { deleteRate, getRate, loadRates, listNeededCurrencies, storeRate } from './queries';

export const fxEndpoints = [
  endpoint(fxRoutes.list, async ({ db, caller }) => {
    const rates = await loadRates(db);
    const needed = await listNeededCurrencies(db, caller);
    return { ...wholeList([...rates.values()]), missing: needed.filter((currency) => !rates.has(currency)) };
  }),

  endpoint(fxRoutes.get, ({ db, params }) => getRate(db, params.currency)),

  endpoint(fxRoutes.set, async ({ db, params: { currency }, body: { perUsd } }) => {
    if (currency !== BASE_CURRENCY) return storeRate(db, currency, perUsd);
    if (Number(perUsd) !== 1) throw invalid({ perUsd: 'USD is always 1. Enter rupees per dollar under INR.' });
    return { currency, perUsd, fetchedAt: new Date().toISOString() };
  }),

  endpoint(fxRoutes.remove, async ({ db, params: { currency } }) => {
    await deleteRate(db, currency);
    if ((await listNeededCurrencies(db)).includes(currency))
      throw conflict(`Holdings are valued with the ${currency} rate.`);
    return DONE;
  }),
];
