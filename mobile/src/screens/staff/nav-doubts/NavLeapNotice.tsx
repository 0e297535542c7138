import { formatCount } from '@shared/format';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useDoubtedFunds } from '../../../api/nav-doubts';
import { Notice } from '../../../components/ui';
import { useNav } from '../../../routing';

export function NavLeapNotice({ clientId }: { clientId: string }): ReactNode {
  const nav = useNav();
  const funds = useDoubtedFunds({ query: { clientId } }).data?.items ?? [];
  const inDoubt = funds.filter(({ valueInDoubt }) => valueInDoubt).length;
  const unanswered = funds.flatMap(({ leaps }) => leaps).filter(({ verdict }) => verdict === null).length;
  if (inDoubt + unanswered === 0) return null;
  return (
    <Notice icon={TriangleAlert} action={{ label: 'Check NAVs', onPress: () => nav.go('NavLeaps', { clientId }) }}>
      {inDoubt > 0
        ? `NAVs have put the value of ${formatCount(inDoubt, 'fund')} in doubt.`
        : `${formatCount(unanswered, 'NAV')} halved or doubled while this client held the fund.`}
    </Notice>
  );
}
