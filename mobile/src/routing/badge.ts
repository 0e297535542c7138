import type { Tab } from './define';

const useNoBadge = (): undefined => undefined;

/** A tab's count as it is shown, or undefined where there is nothing to count. One component serves one tab. */
export function useBadgeText({ useBadge = useNoBadge }: Tab): string | undefined {
  const count = useBadge();
  if (!count) return undefined;
  return count > 99 ? '99+' : String(count);
}
