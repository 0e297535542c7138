/** AMFI's names end in the plan and option, spelled in hundreds of ways. Lists show those as a small tag instead. */

export interface FundNameParts {
  /** Such as `SBI Gold Fund`. */
  shortName: string;
  /** Such as `Direct · Growth`, or null where the name gives neither. */
  plan: string | null;
}

const IDCW_IN_FULL = /income distribution[\s-]*cum[\s-]*capital withdrawal/gi;
const FREQUENCY =
  'daily|weekly|fortnightly|monthly|quarterly|half[ -]?yearly|semi[ -]?annual|annual|yearly|flexi|maturity|periodic';
const TELLING = `direct|regular|growth|cumulative|idcw|dividend|div|bonus|payout|re-?invest(?:ment)?|${FREQUENCY}`;
/** The words that close a name, from the first that tells a plan or option. `Growth Fund` does not close one. */
const ENDING = new RegExp(`\\b(?:${TELLING})\\b(?:[\\s\\-–/(),.&]|\\b(?:${TELLING}|plan|option|of|and)\\b)*$`, 'i');

const ABBREVIATION =
  /^(?:[^AEIOUY]+|[IVX]+|AAA|AXA|BOI|BSE|CPSE|CRISIL|ELSS|ESG|ETF|FOF|FTIF|IBX|ICICI|IDBI|IDFC|IIFL|IT|ITI|LIC|MSCI|NSE|PGIM|PPFAS|PSE|PSU|SBI|US|UTI)$/;

const capitalize = (word: string): string => word.charAt(0).toUpperCase() + word.slice(1).toLowerCase();

function withoutShouting(name: string): string {
  if (/[a-z]/.test(name)) return name;
  return name.replace(/[A-Z]+(?:'S)?/g, (word) => (ABBREVIATION.test(word) ? word : capitalize(word)));
}

function readOption(ending: string): string | undefined {
  if (/growth|cumulative/i.test(ending)) return 'Growth';
  if (/bonus/i.test(ending)) return 'Bonus';
  if (!/idcw|div/i.test(ending)) return undefined;
  const frequency = new RegExp(FREQUENCY, 'i').exec(ending)?.[0];
  const [isPaid, isReinvested] = [/payout/i.test(ending), /re-?invest/i.test(ending)];
  const use = isPaid !== isReinvested && (isPaid ? 'payout' : 'reinvestment');
  return [frequency && capitalize(frequency), 'IDCW', use].filter(Boolean).join(' ');
}

export function splitFundName(name: string): FundNameParts {
  const text = name.replace(IDCW_IN_FULL, 'IDCW');
  const match = ENDING.exec(text);
  const ending = match?.[0] ?? '';
  const plan = /direct|regular/i.exec(ending)?.[0];
  const tag = [plan && capitalize(plan), readOption(ending)].filter(Boolean).join(' · ');
  const shortName = text.slice(0, match?.index).replace(/[\s\-–(,]+$/, '');
  if (!tag || !shortName) return { shortName: withoutShouting(name), plan: null };
  return { shortName: withoutShouting(shortName), plan: tag };
}
