import type { RecommendationSummary } from '@shared/contracts/recommendations';
import type { ReactElement } from 'react';
import { Money, Text } from '../ui';

/** `₹1,50,000.00 · Chinar Short Duration Fund` */
export function AdviceLine({ advice }: { advice: RecommendationSummary }): ReactElement {
  return (
    <Text variant="label" weight="regular" color="muted">
      {advice.amountInr !== null && (
        <>
          <Money amount={advice.amountInr} weight="medium" color="text" />
          {' · '}
        </>
      )}
      {advice.instrument}
    </Text>
  );
}
