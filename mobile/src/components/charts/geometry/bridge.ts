import type { Bridge } from '@shared/contracts/portfolio';

export interface Span {
  /** Where a bar starts and how long it is, as parts of the full width. */
  from: number;
  size: number;
}

export type BridgePart = Exclude<keyof Bridge, 'gainParts'> | 'broughtInInr';

/** The bars of a waterfall, each starting where the last one ended. */
export function bridgeSpans(bridge: Bridge): Record<BridgePart, Span> {
  const opening = Number(bridge.openingInr);
  const afterIn = opening + Number(bridge.moneyInInr);
  // Negative when withdrawals exceed the opening value plus purchases, before the gain is added.
  const afterOut = afterIn - Number(bridge.moneyOutInr);
  const afterBroughtIn = afterOut + Number(bridge.gainParts?.broughtInInr ?? 0);
  const closing = Number(bridge.closingInr);
  const low = Math.min(0, afterOut, afterBroughtIn);
  const width = Math.max(afterIn, afterBroughtIn, closing) - low || 1;
  const span = (a: number, b: number): Span => ({
    from: (Math.min(a, b) - low) / width,
    size: Math.abs(b - a) / width,
  });
  return {
    openingInr: span(0, opening),
    moneyInInr: span(opening, afterIn),
    moneyOutInr: span(afterIn, afterOut),
    broughtInInr: span(afterOut, afterBroughtIn),
    gainInr: span(afterBroughtIn, closing),
    closingInr: span(0, closing),
  };
}
