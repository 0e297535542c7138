/** The kinds of order that advice can carry, what each names, and the words for them. */
import { firstCharacters } from './format';
import { splitFundName } from './fund-name';

export const ORDER_KINDS = [
  'purchase',
  'redemption',
  'switch',
  'sip_start',
  'sip_change',
  'sip_stop',
  'stp',
  'swp',
] as const;
export type OrderKind = (typeof ORDER_KINDS)[number];

export const ORDER_LABELS: Record<OrderKind, string> = {
  purchase: 'Buy',
  redemption: 'Redeem',
  switch: 'Switch',
  sip_start: 'Start SIP',
  sip_change: 'Change SIP',
  sip_stop: 'Stop SIP',
  stp: 'Start STP',
  swp: 'Start SWP',
};

type OrderPart = 'from' | 'to' | 'sip' | 'amount' | 'allUnits' | 'schedule';

const PARTS: Record<OrderKind, readonly OrderPart[]> = {
  purchase: ['to', 'amount'],
  redemption: ['from', 'amount', 'allUnits'],
  switch: ['from', 'to', 'amount', 'allUnits'],
  sip_start: ['to', 'amount', 'schedule'],
  sip_change: ['sip', 'amount'],
  sip_stop: ['sip'],
  stp: ['from', 'to', 'amount', 'schedule'],
  swp: ['from', 'amount', 'schedule'],
};

/** Whether the advisor gives this part for an order of this kind. */
export const orderTakes = (kind: OrderKind, part: OrderPart): boolean => PARTS[kind].includes(part);

/** One trade carries it out. The other kinds start, change or stop instalments. */
export const isTradeOrder = (kind: OrderKind): boolean => !orderTakes(kind, 'schedule') && !orderTakes(kind, 'sip');

export const PER_PERIOD = { monthly: 'a month', quarterly: 'a quarter' } as const;

interface NamedOrder {
  kind: OrderKind;
  allUnits: boolean;
  sipKind: string | null;
  from: { name: string } | null;
  to: { name: string } | null;
}

/** `Switch`, `Redeem all`, `Stop STP` */
export function orderLabel({ kind, allUnits, sipKind }: Omit<NamedOrder, 'from' | 'to'>): string {
  const label = ORDER_LABELS[kind];
  return allUnits ? `${label} all` : label.replace('SIP', (sipKind ?? 'sip').toUpperCase());
}

function describeOrder(order: NamedOrder, write: (name: string) => string): string {
  const names = [order.from, order.to].flatMap((fund) => (fund ? write(fund.name) : []));
  return `${orderLabel(order)}: ${names.join(' to ')}`;
}

/** An order's instrument, with each fund's whole name. */
export const writeInstrument = (order: NamedOrder): string => describeOrder(order, (name) => name);

const LONGEST_TITLE = 120;

/** The title of an order that the advisor gave none. */
export const writeTitle = (order: NamedOrder): string =>
  firstCharacters(
    describeOrder(order, (name) => splitFundName(name).shortName),
    LONGEST_TITLE,
  ).trim();

/** Advice with no order is carried out in its scheme, whatever its instrument says, so the scheme is always named. */
export function describeInstrument(advice: {
  instrument: string;
  schemeName: string | null;
  order: object | null;
}): string {
  const { instrument, schemeName, order } = advice;
  if (order || !schemeName || instrument.includes(schemeName)) return instrument;
  return schemeName.startsWith(instrument) ? schemeName : `${instrument} (scheme: ${schemeName})`;
}
