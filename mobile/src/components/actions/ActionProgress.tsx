import type { Recommendation } from '@shared/contracts/recommendations';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMoney } from '../../hooks/useMoney';
import { space, TOUCH_TARGET } from '../../theme';
import { Icon, Notice, Row, Stack, Text, Touchable } from '../ui';
import { RecommendationLine } from '../recommendations/RecommendationLine';
import { History, Quote } from '../recommendations/History';
import { ActionPill } from '../recommendations/StatusPill';
import { WaitingNotice } from './ActionNotices';
import { Stepper } from './Stepper';
import { describeExecuted } from './wording';

export function Handler({
  action: { owner, closedAt, handledBy, withdrawnAt },
}: {
  action: Recommendation;
}): ReactElement {
  const whileOpen = owner ? `With ${owner.name}` : 'Waiting for your execution team';
  const onceClosed = `${withdrawnAt ? 'Withdrawn' : 'Handled'} by ${handledBy ?? 'your execution team'}`;
  return (
    <Row gap="xs" style={styles.shrinks}>
      <Icon icon={UserRound} size={13} />
      <Text variant="caption" color="muted" numberOfLines={2}>
        {closedAt ? onceClosed : whileOpen}
      </Text>
    </Row>
  );
}

export function FailureNotice({ reason, onContact }: { reason: string; onContact?: () => void }): ReactElement {
  return (
    <Notice tone="loss" action={onContact && { label: 'Contact team', onPress: onContact }}>
      {reason}
    </Notice>
  );
}

interface ActionProgressProps {
  action: Recommendation;
  onOpen: () => void;
  onOpenFund: (holdingId: string) => void;
  onContact: () => void;
}

/** Where an approved recommendation stands, as its client follows it. */
export function ActionProgress({ action, onOpen, onOpenFund, onContact }: ActionProgressProps): ReactElement {
  const { actionStatus, failureReason, executed, history, closedAt } = action;
  const money = useMoney();
  const [showsHistory, setShowsHistory] = useState(false);
  const latest = history.at(-1);
  const latestNote = !closedAt && !showsHistory && latest?.kind !== 'waiting' && latest?.note;
  return (
    <View style={styles.row}>
      <Stack gap="sm">
        <Touchable onPress={onOpen} style={styles.heading}>
          <Row justify="space-between" align="flex-start">
            <Text variant="prose" weight="semibold">
              {action.title}
            </Text>
            {actionStatus && <ActionPill status={actionStatus} />}
          </Row>
          <RecommendationLine recommendation={action} />
        </Touchable>
        <Stepper action={action} />
        {failureReason !== null && <FailureNotice reason={failureReason} onContact={onContact} />}
        <WaitingNotice action={action} title="This is waiting on you" />
        {executed && (
          <Notice
            tone={actionStatus === 'done' ? 'gain' : 'neutral'}
            action={{ label: 'View fund', onPress: () => onOpenFund((action.switchedInto ?? executed).holdingId) }}
          >
            {describeExecuted(action, money)}
          </Notice>
        )}
        {latestNote && <Quote text={latestNote} />}
      </Stack>
      <Row justify="space-between">
        <Handler action={action} />
        <Touchable
          aria-label={`History of ${action.title}`}
          aria-expanded={showsHistory}
          onPress={() => setShowsHistory(!showsHistory)}
          style={styles.toggle}
        >
          <Text variant="caption" weight="medium" color="accent">
            History
          </Text>
          <Icon icon={showsHistory ? ChevronUp : ChevronDown} size={14} color="accent" />
        </Touchable>
      </Row>
      {showsHistory && (
        <View style={styles.history}>
          <History recommendation={action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: space.md },
  heading: { minHeight: TOUCH_TARGET, gap: 2, paddingBottom: space.xs },
  shrinks: { flexShrink: 1 },
  toggle: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 2 },
  history: { paddingBottom: space.lg },
});
