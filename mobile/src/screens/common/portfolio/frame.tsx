import { dateUpToToday } from '@shared/contracts/fields';
import { formatDate } from '@shared/format';
import History from 'lucide-react-native/icons/history';
import type { ReactElement, ReactNode } from 'react';
import { useClient } from '../../../api/clients';
import { HolderChips } from '../../../components/holders/HolderSwitch';
import { HideAmountsButton } from '../../../components/portfolio/HideAmountsButton';
import { Avatar, Notice, Row, Text } from '../../../components/ui';
import { useNav } from '../../../routing';
import type { PortfolioView } from './useView';

/** Tells an advisor whose money is on the screen. */
export function WhoseView({ clientId }: { clientId: string }): ReactElement | null {
  const name = useClient({ params: { id: clientId } }).data?.name;
  if (name === undefined) return null;
  return (
    <Row>
      <Avatar name={name} size={24} />
      <Text variant="label" color="muted" numberOfLines={2}>
        {'As '}
        <Text weight="semibold" color="text">
          {name}
        </Text>
        {' sees it'}
      </Text>
    </Row>
  );
}

/** Says that the screen shows a past date, and offers a way back to today. */
function PastNotice({ asOf }: { asOf: string }): ReactElement {
  const nav = useNav();
  return (
    <Notice
      tone="info"
      icon={History}
      action={{ label: 'Show latest', onPress: () => nav.setParams({ asOf: undefined, from: undefined }) }}
    >
      {dateUpToToday.safeParse(asOf).success
        ? `As of ${formatDate(asOf)}. Everything after that day is left out.`
        : 'This link names a day that has no figures.'}
    </Notice>
  );
}

type Frame = { width: 'wide'; right: ReactNode; header: ReactNode };

function buildFrame({ scope: { clientId, asOf } }: PortfolioView, holderSwitch: ReactNode): Frame {
  return {
    width: 'wide',
    right: <HideAmountsButton />,
    header: Boolean(clientId || asOf || holderSwitch) && (
      <>
        {clientId ? <WhoseView clientId={clientId} /> : null}
        {holderSwitch}
        {asOf ? <PastNotice asOf={asOf} /> : null}
      </>
    ),
  };
}

/** What every portfolio screen has around its content. */
export const frameOf = (view: PortfolioView): Frame =>
  buildFrame(view, view.holder.holders.length > 1 && <HolderChips choice={view.holder} />);

/** A fund has one holder, so its screens have no switch. */
export const fundFrameOf = (view: PortfolioView): Frame => buildFrame(view, null);
