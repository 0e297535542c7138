import type { Holding } from '@shared/contracts/holdings';
import { formatCount } from '@shared/format';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { Notice } from '../../../components/ui';
import { useNav } from '../../../routing';

export function DifferenceNotice({
  clientId,
  holdings,
}: {
  clientId: string;
  holdings: readonly Holding[];
}): ReactNode {
  const nav = useNav();
  const count = holdings.filter(({ registrar }) => registrar?.agrees === false).length;
  if (count === 0) return null;
  return (
    <Notice icon={Scale} action={{ label: 'See why', onPress: () => nav.go('Differences', { clientId }) }}>
      {`${formatCount(count, 'fund differs', 'funds differ')} from the registrar’s records.`}
    </Notice>
  );
}
