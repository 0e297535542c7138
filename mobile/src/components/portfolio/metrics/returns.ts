import type { Figures } from '@shared/contracts/portfolio';
import { daysBetween } from '@shared/dates';
import { formatDate, formatPercent } from '@shared/format';
import type { MoneyFormat } from '../../../hooks/useMoney';
import { displayGain, displayReturn, type Metric, describeGainOrLoss, isNegative, isZero, unsigned } from './metric';

const since = ({ firstDate }: Figures): string => (firstDate ? ` since ${formatDate(firstDate)}` : '');

function totalInvested(figures: Figures, money: MoneyFormat): Metric {
  const { totalInvestedInr, redeemedInr, costInr } = figures;
  const hasRedeemed = !isZero(redeemedInr);
  return {
    label: 'Total invested',
    text: money.rupees(totalInvestedInr),
    explanation:
      `You have put in ${money.rupees(totalInvestedInr)}${since(figures)}. ` +
      (hasRedeemed ? `The ${money.rupees(redeemedInr)} that you took out doesn’t reduce it. ` : '') +
      (isZero(costInr) ? '' : `The units that you still hold cost ${money.rupees(costInr)}.`),
  };
}

function unrealizedGain({ unrealizedGainInr, currentValueInr, costInr }: Figures, money: MoneyFormat): Metric {
  const holdsNothing = isZero(currentValueInr) && isZero(costInr);
  return {
    label: 'Unrealized gain',
    ...displayGain(unrealizedGainInr, money),
    explanation: holdsNothing
      ? 'You hold no units, so nothing is left to rise or fall.'
      : `The units that you hold are worth ${money.rupees(currentValueInr)} and cost ${money.rupees(costInr)}, which is ` +
        `${describeGainOrLoss(unrealizedGainInr, money)}. It moves with the NAV until you sell.`,
  };
}

function realizedGain({ realizedGainInr }: Figures, money: MoneyFormat): Metric {
  return {
    label: 'Realized gain',
    ...displayGain(realizedGainInr, money),
    explanation: isZero(realizedGainInr)
      ? 'You have realized no gain or loss so far. One is realized when units are sold or switched.'
      : `The units that you sold or switched brought in ${money.rupees(unsigned(realizedGainInr))} ${isNegative(realizedGainInr) ? 'less' : 'more'} than their ` +
        'average cost. That is booked, and the market can no longer change it.',
  };
}

function dividends({ dividendsInr, reinvestedDividendsInr }: Figures, money: MoneyFormat): Metric {
  const shown = { label: 'Dividends', ...displayGain(dividendsInr, money) };
  if (isZero(dividendsInr)) {
    const explanation = 'No dividend (IDCW) has been paid. A growth plan keeps its earnings in the NAV instead.';
    return { ...shown, explanation };
  }
  const use = isZero(reinvestedDividendsInr)
    ? 'all of it paid out to you'
    : reinvestedDividendsInr === dividendsInr
      ? 'all of which bought more units'
      : `of which ${money.rupees(reinvestedDividendsInr)} bought more units`;
  const explanation = `Dividends (IDCW) come to ${money.rupees(dividendsInr)}, ${use}. They count in your total gain.`;
  return { ...shown, explanation };
}

function absoluteReturn({ absoluteReturnPct, totalGainInr, totalInvestedInr }: Figures, money: MoneyFormat): Metric {
  return {
    label: 'Absolute return',
    ...displayReturn(absoluteReturnPct),
    explanation:
      absoluteReturnPct === null
        ? 'Nothing was paid in, so there is no amount to measure a return against.'
        : `You have ${describeGainOrLoss(totalGainInr, money)} on ${money.rupees(totalInvestedInr)} invested, which is ` +
          `${formatPercent(absoluteReturnPct)}. It takes no account of how long the money has been in; XIRR does.`,
  };
}

const isYearOld = ({ firstDate, navDate, currentValueInr }: Figures): boolean =>
  firstDate !== null && navDate !== null && !isZero(currentValueInr) && daysBetween(firstDate, navDate) >= 365;

export function xirr(figures: Figures): Metric {
  const { xirrPct, firstDate } = figures;
  const shown = { label: 'XIRR', ...displayReturn(xirrPct) };
  if (xirrPct === null) {
    const explanation =
      'XIRR is a yearly rate. It shows once money has been in for a full year, where a rate fits the payments, and where any transferred units have a NAV for their day.' +
      (firstDate ? ` Your first was on ${formatDate(firstDate)}.` : '');
    return { ...shown, note: isYearOld(figures) ? 'not known' : 'needs a year', explanation };
  }
  const explanation =
    `Your money has ${isNegative(xirrPct) ? 'shrunk' : 'grown'} by ${formatPercent(unsigned(xirrPct))} for each year that it was invested, ` +
    'counting the day on which each rupee went in or came out. It is the figure to hold beside a deposit’s interest rate.';
  return { ...shown, note: 'a year', explanation };
}

export function totalGain(figures: Figures, money: MoneyFormat): Metric {
  const signed = (amount: string): string => money.rupees(amount, { signed: true });
  return {
    label: 'Total gain',
    ...displayGain(figures.totalGainInr, money),
    explanation:
      `It adds up ${signed(figures.unrealizedGainInr)} on the units that you hold, ${signed(figures.realizedGainInr)} ` +
      `on units sold and ${money.rupees(figures.dividendsInr)} of dividends: ${describeGainOrLoss(figures.totalGainInr, money)}${since(figures)}.`,
  };
}

export const buildReturnMetrics = (figures: Figures, money: MoneyFormat): Metric[] =>
  [totalInvested, unrealizedGain, realizedGain, dividends, totalGain, absoluteReturn].map((build) =>
    build(figures, money),
  );

export const netInvestedNote = ({ netInvestedInr }: Figures): string =>
  'Net invested is purchases less redemptions and dividends, so the gap between the two lines is your total gain.' +
  (isNegative(netInvestedInr) ? ' You have taken out more than you put in, so its line rests on zero.' : '');
