import type { Booked } from '@shared/contracts/portfolio';
import type { MoneyFormat } from '../../../hooks/useMoney';
import { displayGain, type Metric, describeGainOrLoss } from './metric';

/** `period` completes a sentence: `in 2026-27`, `so far`. */
export function buildBookedMetrics(booked: Booked, period: string, money: MoneyFormat): Metric[] {
  const { soldInr, realizedGainInr, fifoGainInr, dividendsInr } = booked;
  return [
    {
      label: 'Realized gain',
      ...displayGain(realizedGainInr, money),
      note: 'At average cost',
      explanation: `Sales of ${money.rupees(soldInr)} ${period} made ${describeGainOrLoss(realizedGainInr, money)}, with each unit counted at its fund’s average cost.`,
    },
    {
      label: 'FIFO gain',
      ...displayGain(fifoGainInr, money),
      note: 'Oldest units sold first',
      explanation: `With the oldest units sold first, as on a registrar’s statement, the same sales made ${describeGainOrLoss(fifoGainInr, money)}. The two ways agree once every unit is sold.`,
    },
    {
      label: 'Sold for',
      text: money.rupees(soldInr),
      note: 'Sales and switches',
      explanation: `Units that you sold or switched ${period} brought in ${money.rupees(soldInr)}.`,
    },
    {
      label: 'Dividends',
      ...displayGain(dividendsInr, money),
      note: 'Paid out or reinvested',
      explanation: `Dividends (IDCW) ${period} come to ${money.rupees(dividendsInr)}, whether paid out or reinvested.`,
    },
  ];
}
