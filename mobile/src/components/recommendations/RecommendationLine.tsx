import type { RecommendationSummary } from '@shared/contracts/recommendations';
import type { ReactElement } from 'react';
import { Money, Text } from '../ui';

/** `₹1,50,000.00 · Chinar Short Duration Fund` */
export function RecommendationLine({ recommendation }: { recommendation: RecommendationSummary }): ReactElement {
  return (
    <Text variant="label" weight="regular" color="muted">
      {recommendation.amountInr !== null && (
        <>
          <Money amount={recommendation.amountInr} weight="medium" color="text" />
          {' · '}
        </>
      )}
      {recommendation.instrument}
    </Text>
  );
}
