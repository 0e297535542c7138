import type { UserProfile } from '@shared/contracts/users';
import ChartLine from 'lucide-react-native/icons/chart-line';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { useClient } from '../../../api/clients';
import { useHolders } from '../../../api/holders';
import { useHoldings } from '../../../api/holdings';
import { useSips } from '../../../api/sips';
import { Avatar, Button, Headline, Row, Screen, Stack, Text } from '../../../components/ui';
import { combineQueries } from '../../../lib/query';
import { useNav } from '../../../routing';
import { useIsWide } from '../../../theme';
import { FamilySection } from '../holders/FamilySection';
import { NavLeapNotice } from '../nav-doubts/NavLeapNotice';
import { HistoryGapNotice } from '../navs/HistoryGaps';
import { DueInstalments } from '../sips/DueInstalments';
import { SipSection } from '../sips/SipSection';
import { SipSuggestionsNotice } from '../sips/SipSuggestionsNotice';
import { DifferenceNotice } from './DifferenceNotice';
import { HoldingSections } from './HoldingSections';
import { ServiceChips, ServiceRows } from './ServiceLinks';

export function WorkspaceScreen({ clientId }: { clientId: string }): ReactElement {
  const isWide = useIsWide();
  const records = combineQueries({
    client: useClient({ params: { id: clientId } }),
    holders: useHolders({ query: { clientId } }),
    holdings: useHoldings({ query: { clientId } }),
    sips: useSips({ query: { clientId } }),
  });

  return (
    <Screen title="Workspace" width="wide" query={records}>
      {({ client, holders, holdings, sips }) => {
        const due = <DueInstalments clientId={clientId} sips={sips.items} />;
        const held = <HoldingSections clientId={clientId} holdings={holdings} />;
        const family = <FamilySection clientId={clientId} holders={holders.items} holdings={holdings.items} />;
        const plans = holdings.items.some(({ fund }) => fund) && <SipSection clientId={clientId} sips={sips} />;
        return (
          <>
            <ClientHeader client={client} />
            <NavLeapNotice clientId={clientId} />
            <HistoryGapNotice clientId={clientId} />
            <DifferenceNotice clientId={clientId} holdings={holdings.items} />
            <SipSuggestionsNotice clientId={clientId} />
            {isWide ? (
              <Row align="flex-start" gap="xl">
                <Stack grow>{held}</Stack>
                <Stack style={SIDE}>
                  {due}
                  <ServiceRows clientId={clientId} />
                  {family}
                  {plans}
                </Stack>
              </Row>
            ) : (
              <>
                <ServiceChips clientId={clientId} />
                {due}
                {held}
                {plans}
                {family}
              </>
            )}
          </>
        );
      }}
    </Screen>
  );
}

function ClientHeader({ client: { id: clientId, name, email, phone } }: { client: UserProfile }): ReactElement {
  const nav = useNav();
  return (
    <Row wrap gap="md">
      <Row gap="md" style={NAME}>
        <Avatar name={name} size={48} />
        <Stack gap="none" grow>
          <Headline>{name}</Headline>
          <Text selectable color="muted">
            {[email, phone?.replaceAll(' ', '\u00a0')].filter(Boolean).join(' · ')}
          </Text>
        </Stack>
      </Row>
      <Row wrap style={BUTTONS}>
        <Button
          small
          style={BUTTON}
          icon={ChartLine}
          label="See portfolio"
          accessibilityHint="Shows it as the client sees it"
          onPress={() => nav.go('Portfolio', { clientId })}
        />
        <Button
          small
          needsNetwork
          style={BUTTON}
          variant="secondary"
          icon={FileUp}
          label="Import statement"
          onPress={() => nav.go('StatementImport', { clientId })}
        />
      </Row>
    </Row>
  );
}

const SIDE = { width: '42%' } as const;
const NAME = { flexGrow: 1000, flexShrink: 1, flexBasis: 320 };
const BUTTONS = { flexGrow: 1, flexShrink: 1, rowGap: 0 };
const BUTTON = { flexGrow: 1 };
