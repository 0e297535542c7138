import { formatCount } from '@shared/format';
import type { ReactNode } from 'react';
import { useAdvisorTotals } from '../../../api/book';
import { Avatar, Card, ListRow, Section } from '../../../components/ui';
import { useMoney } from '../../../hooks/useMoney';

/** All that an admin sees of the books. */
export function AdvisorTotals(): ReactNode {
  const money = useMoney();
  const advisors = useAdvisorTotals().data?.items;
  if (!advisors?.length) return null;
  return (
    <Section title="Under advice">
      <Card layout="rows">
        {advisors.map(({ advisorId, name, clients, totalValueInr, monthlySipsInr }) => (
          <ListRow
            key={advisorId}
            leading={<Avatar name={name} tone="info" />}
            title={name}
            subtitle={formatCount(clients, 'client')}
            value={money.whole(totalValueInr)}
            detail={`SIPs ${money.whole(monthlySipsInr)} a month`}
          />
        ))}
      </Card>
    </Section>
  );
}
