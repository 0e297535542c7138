/** A scheme's tax class until staff set one. There is none where its heading does not settle what it holds. */
import type { AssetClass } from '@shared/allocation';
import type { TaxClass } from '@shared/tax';

interface Described {
  name: string;
  assetClass?: AssetClass;
  category?: string;
}

const HYBRIDS: Record<string, TaxClass> = {
  'Aggressive Hybrid': 'equity',
  Arbitrage: 'equity',
  'Equity Savings': 'equity',
  'Conservative Hybrid': 'debt',
};

// AMFI's equity headings also have funds of foreign shares, and a few that are simply misfiled.
const FOREIGN = /\b(us|asian?|japan|china|taiwan|europe|nasdaq|s&p 500)\b/i;
const PERHAPS_NOT_INDIAN_EQUITY = /\b(global|international|world|gold|silver)\b/i;
/** As in “Nifty LargeMidcap250 Plus 8-13 yr G-Sec”, which passes for debt. */
const PARTLY_EQUITY = /(large|mid|small) ?cap|equity/i;
/** An ETF itself, and not a fund of ETFs. */
const NAMED_AS_ETF = /\betf\b(?!.*\b(fof|fund)\b)/i;

export function findDefaultTaxClass({ name, assetClass, category = '' }: Described): TaxClass | null {
  const isEquity = assetClass === 'Equity';
  const isForeign = assetClass === 'International' || (isEquity && FOREIGN.test(name));
  if (isForeign || assetClass === 'Gold and silver') {
    // Listed units have holding periods of their own.
    return category === 'ETF' || (category === 'Overseas' && NAMED_AS_ETF.test(name)) ? null : 'other';
  }
  if (category === 'Fund of Funds') return null;
  if (isEquity) return PERHAPS_NOT_INDIAN_EQUITY.test(name) ? null : 'equity';
  if (category === 'ETF' || (category === 'Index' && PARTLY_EQUITY.test(name))) return null;
  return assetClass === 'Debt' ? 'debt' : (HYBRIDS[category] ?? null);
}
