import type { Order } from '@shared/contracts/orders';
import { splitFundName } from '@shared/fund-name';
import type { ReactElement } from 'react';
import { Text } from '../ui';

const CLOSE_SET = { lineHeight: 15 };

/** An order's fund over its plan or, where there are two, a line for each. */
export function OrderFunds({ order: { from, to } }: { order: Order }): ReactElement[] {
  const funds = [from, to].filter((fund) => fund !== null);
  return funds.map(({ name }, index) => {
    const { shortName, plan } = splitFundName(name);
    return (
      <Text key={index} variant="caption" style={CLOSE_SET}>
        {index > 0 ? `→ ${shortName}` : shortName}
        {plan && (
          <Text
            variant="micro"
            color="muted"
          >{`${funds.length > 1 ? '  ' : '\n'}${plan.replaceAll(' ', '\u00a0')}`}</Text>
        )}
      </Text>
    );
  });
}
