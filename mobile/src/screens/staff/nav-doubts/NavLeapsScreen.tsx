import type { DoubtedFund, NavLeap } from '@shared/contracts/nav-doubts';
import { formatDate } from '@shared/format';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useDoubtedFunds } from '../../../api/nav-doubts';
import { Card, ListRow, Notice, Pill, Screen, Stack, Text } from '../../../components/ui';
import { useNav } from '../../../routing';
import { type Judged, VerdictSheet } from './VerdictSheet';
import { describeLeap, READINGS } from './wording';

const NOTHING = {
  icon: CircleCheck,
  title: 'No NAV has leapt',
  message: 'A NAV that halves or doubles while a client holds the fund will show here.',
};

/** For one client, or for all of the advisor's. */
export function NavLeapsScreen({ clientId }: { clientId?: string }): ReactElement {
  const [judged, setJudged] = useState<Judged>();
  return (
    <>
      <Screen
        title="NAV leaps"
        query={useDoubtedFunds({ query: { clientId } })}
        empty={({ items }) => items.length === 0 && NOTHING}
      >
        {({ items }) => (
          <>
            <Text color="muted">
              These NAVs halved or doubled while the fund was held. Each says what the figures take it to be. Select one
              to say what it was.
            </Text>
            {items.map((fund) => (
              <FundLeaps key={fund.id} fund={fund} onSelect={(leap) => setJudged({ fund, leap })} />
            ))}
          </>
        )}
      </Screen>
      {judged && <VerdictSheet {...judged} onClose={() => setJudged(undefined)} />}
    </>
  );
}

function FundLeaps({ fund, onSelect }: { fund: DoubtedFund; onSelect: (leap: NavLeap) => void }): ReactElement {
  const nav = useNav();
  const { id, name, clientId, clientName, valueInDoubt, oversoldOn, leaps } = fund;
  return (
    <Stack gap="sm">
      <Stack gap="none">
        <Text variant="strong">{name}</Text>
        <Text variant="caption" color={valueInDoubt ? 'accent' : 'muted'}>
          {valueInDoubt ? `${clientName} · Value in doubt` : clientName}
        </Text>
      </Stack>
      {oversoldOn && (
        <Notice
          icon={TriangleAlert}
          action={{ label: 'Open ledger', onPress: () => nav.go('FundLedger', { clientId, id }) }}
        >
          {`With these NAVs, the sale of ${formatDate(oversoldOn)} takes more units than are held.`}
        </Notice>
      )}
      {leaps.length > 0 && (
        <Card layout="rows">
          {leaps.map((leap) => (
            <ListRow
              key={leap.date}
              needsNetwork
              longTitle
              title={READINGS[leap.reading]}
              subtitle={describeLeap(leap)}
              detail={<Pill tone={leap.verdict ? 'gain' : 'accent'} label={leap.verdict ? 'Answered' : 'To check'} />}
              onPress={() => onSelect(leap)}
            />
          ))}
        </Card>
      )}
    </Stack>
  );
}
