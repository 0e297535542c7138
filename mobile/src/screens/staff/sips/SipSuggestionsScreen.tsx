import { groupBy } from '@shared/collections';
import { type LapsedSip, MOST_SIP_FUNDS_AT_ONCE, type OfferedSip } from '@shared/contracts/sip-suggestions';
import { formatCount, formatDate } from '@shared/format';
import { PER_PERIOD } from '@shared/orders';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useAddOfferedSips, useEndSip, useSipSuggestions } from '../../../api/sips';
import {
  Button,
  Card,
  Checkbox,
  confirm,
  Divided,
  FundName,
  Row,
  Screen,
  Section,
  Stack,
  Text,
  toast,
} from '../../../components/ui';
import { FirstFew } from '../../../components/uploads/FirstFew';
import { WorkProgress } from '../../../components/uploads/WorkProgress';
import { useBatches } from '../../../hooks/useBatches';
import { useMoney } from '../../../hooks/useMoney';
import { space } from '../../../theme';
import { SUGGESTIONS_POLL } from './SipSuggestionsNotice';

const FIRST_SHOWN = 30;

interface SuggestionRowProps {
  sip: OfferedSip | LapsedSip;
  lines: string[];
  control: ReactNode;
}

function SuggestionRow({ sip: { clientName, fundName, folio }, lines, control }: SuggestionRowProps): ReactElement {
  return (
    <Row role="group" aria-label={`${clientName}, ${fundName}`} gap="md" style={{ paddingVertical: space.md }}>
      <Stack grow gap="xs">
        <FundName name={fundName} note={[clientName, folio && `Folio ${folio}`].filter(Boolean).join(' · ')} />
        <Text variant="caption" tabular>
          {lines.join('\n')}
        </Text>
      </Stack>
      {control}
    </Row>
  );
}

function LapsedRow({ sip }: { sip: LapsedSip }): ReactElement {
  const { id, amountInr, frequency, lastPaidOn, recordsTo } = sip;
  const money = useMoney();
  const endSip = useEndSip();
  const since = lastPaidOn ? `since ${formatDate(lastPaidOn)}` : 'in the past year';

  async function stop(): Promise<void> {
    const message = `${sip.clientName}’s SIP in ${sip.fundName} shows as stopped, and the instalments that never came are no longer due.`;
    if (!(await confirm({ title: 'Mark this SIP as stopped?', message, action: 'Mark as stopped' }))) return;
    await endSip({ params: { id } });
    toast('SIP marked as stopped');
  }
  return (
    <SuggestionRow
      sip={sip}
      lines={[
        `${money.whole(amountInr)} ${PER_PERIOD[frequency]}`,
        `Nothing ${since}, in records up to ${formatDate(recordsTo)}`,
      ]}
      control={<Button small needsNetwork variant="secondary" label="It stopped" onPress={stop} />}
    />
  );
}

/** What imported records say of SIPs: one client's, or all of the advisor's clients'. */
export function SipSuggestionsScreen({ clientId }: { clientId?: string }): ReactElement {
  const money = useMoney();
  const suggestions = useSipSuggestions({ query: { clientId } }, SUGGESTIONS_POLL);
  const addSips = useAddOfferedSips();
  const [sendAll, progress] = useBatches();
  const [isLeftOut, setIsLeftOut] = useState<Record<string, boolean>>({});
  const ticked = suggestions.data?.offered.filter(({ holdingId }) => !isLeftOut[holdingId]) ?? [];

  async function add(): Promise<void> {
    let added = 0;
    await sendAll(
      [...new Set(ticked.map(({ holdingId }) => holdingId))],
      MOST_SIP_FUNDS_AT_ONCE,
      async (holdingIds) => {
        added += (await addSips({ body: { holdingIds } })).added;
      },
    );
    toast(`${formatCount(added, 'SIP')} added`);
  }

  const describeOffer = ({ amountInr, frequency, lastPaidOn, nextDate }: OfferedSip): string =>
    `${money.whole(amountInr)} ${PER_PERIOD[frequency]} · last on ${formatDate(lastPaidOn)}, next on ${formatDate(nextDate)}`;

  function renderOffers([holdingId, offers]: [string, OfferedSip[]]): ReactElement {
    const sip = offers[0]!;
    const toggle = (): void => setIsLeftOut({ ...isLeftOut, [holdingId]: !isLeftOut[holdingId] });
    return (
      <SuggestionRow
        key={holdingId}
        sip={sip}
        lines={offers.map(describeOffer)}
        control={
          <Checkbox
            label={`Add ${sip.clientName}’s SIP in ${sip.fundName}`}
            checked={!isLeftOut[holdingId]}
            onPress={toggle}
          />
        }
      />
    );
  }

  return (
    <Screen
      title="SIPs in the records"
      query={suggestions}
      empty={({ offered, lapsed }) =>
        offered.length + lapsed.length === 0 && {
          icon: Check,
          tone: 'gain',
          title: 'The SIPs match the records',
          message: 'After an import, regular instalments are offered here, and SIPs that have stopped are pointed out.',
        }
      }
      footer={
        ticked.length > 0 && (
          <>
            {progress && <WorkProgress label="Funds done" {...progress} />}
            <Button needsNetwork label={`Add ${formatCount(ticked.length, 'SIP')}`} onPress={add} />
          </>
        )
      }
    >
      {({ offered, lapsed }) => (
        <>
          {lapsed.length > 0 && (
            <Section title="Instalments have stopped">
              <Card layout="rows">
                <FirstFew items={lapsed} first={FIRST_SHOWN}>
                  {(shown) => (
                    <Divided>
                      {shown.map((sip) => (
                        <LapsedRow key={sip.id} sip={sip} />
                      ))}
                    </Divided>
                  )}
                </FirstFew>
              </Card>
            </Section>
          )}
          {offered.length > 0 && (
            <Section title="Regular instalments" detail="Untick any that is not a SIP">
              <Card layout="rows">
                <FirstFew items={[...groupBy(offered, ({ holdingId }) => holdingId)]} first={FIRST_SHOWN}>
                  {(shown) => <Divided>{shown.map(renderOffers)}</Divided>}
                </FirstFew>
              </Card>
            </Section>
          )}
        </>
      )}
    </Screen>
  );
}
