import { splitFundName } from '@shared/fund-name';
import type { ReactElement } from 'react';
import { describeFolio } from '../portfolio/metrics/holding';
import { Headline, PlanTag, Row, Stack, Text } from '../ui';

interface FundHeadingProps {
  fund: { name: string; folio: string | null };
  holderName: string | undefined;
}

export function FundHeading({ fund: { name, folio }, holderName }: FundHeadingProps): ReactElement {
  const { shortName, plan } = splitFundName(name);
  const note = [holderName, folio && describeFolio(folio)].filter(Boolean).join(' · ');
  return (
    <Stack gap="xs" style={{ paddingHorizontal: 2 }}>
      <Headline>{shortName}</Headline>
      <Row wrap style={{ rowGap: 2 }}>
        {plan && <PlanTag plan={plan} />}
        {note !== '' && (
          <Text variant="caption" color="muted">
            {note}
          </Text>
        )}
      </Row>
    </Stack>
  );
}
