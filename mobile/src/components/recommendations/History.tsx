import type { HistoryEvent, Recommendation } from '@shared/contracts/recommendations';
import { formatDateTime } from '@shared/format';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space, type Tone, TONES, useColors } from '../../theme';
import { Card, Icon, Row, Section, Stack, Text } from '../ui';
import { ACTION_TONES } from './actionStatus';
import { describeEvent } from './wording';

function toneOf({ kind, toStatus }: HistoryEvent): Tone {
  if (toStatus) return ACTION_TONES[toStatus];
  return kind === 'approved' ? 'gain' : kind === 'rejected' ? 'loss' : 'neutral';
}

/** A note or a reason, quoted as it was typed. */
export function Quote({ text, children }: { text: string; children?: ReactNode }): ReactElement {
  return (
    <Stack gap="xs" style={useStyles().quote}>
      <Text variant="label" weight="regular" selectable>
        {text}
      </Text>
      {children}
    </Stack>
  );
}

function Audience({ noteForClient }: HistoryEvent): ReactElement {
  return (
    <Row gap="xs">
      <Icon icon={noteForClient ? Eye : Lock} size={12} />
      <Text variant="micro" color="muted">
        {noteForClient ? 'The client sees this' : 'Internal'}
      </Text>
    </Row>
  );
}

interface HistoryRowProps {
  title: string;
  at: string;
  by: string | null;
  tone: Tone;
  isLast?: boolean;
  children?: ReactNode;
}

function HistoryRow({ title, at, by, tone, isLast, children }: HistoryRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Row role="listitem" gap="md" align="stretch">
      <View style={styles.rail}>
        <View style={[styles.dot, { backgroundColor: useColors()[TONES[tone].ink] }]} />
        {!isLast && <View style={styles.thread} />}
      </View>
      <Stack grow gap="xs" style={!isLast && styles.spaced}>
        <View>
          <Text weight="medium">{title}</Text>
          <Text variant="caption" color="muted">
            {[by, formatDateTime(at)].filter(Boolean).join(' · ')}
          </Text>
        </View>
        {children}
      </Stack>
    </Row>
  );
}

/** Who did what and when, latest first. Staff are also told who can read each note. */
export function History({
  recommendation,
  forStaff,
}: {
  recommendation: Recommendation;
  forStaff?: boolean;
}): ReactElement {
  return (
    <View role="list" aria-label="History">
      {[...recommendation.history].reverse().map((event) => (
        <HistoryRow key={event.id} title={describeEvent(event)} at={event.at} by={event.actorName} tone={toneOf(event)}>
          {event.note !== null && <Quote text={event.note}>{forStaff && <Audience {...event} />}</Quote>}
        </HistoryRow>
      ))}
      <HistoryRow
        isLast
        title="Recommended"
        at={recommendation.createdAt}
        by={recommendation.advisorName}
        tone="accent"
      />
    </View>
  );
}

export function HistorySection(props: { recommendation: Recommendation; forStaff?: boolean }): ReactElement {
  return (
    <Section title="History">
      <Card>
        <History {...props} />
      </Card>
    </Section>
  );
}

const useStyles = makeStyles((colors) => ({
  rail: { width: 16, alignItems: 'center' },
  dot: { width: 8, height: 8, marginVertical: 6, borderRadius: radius.round },
  thread: { flex: 1, width: 1, backgroundColor: colors.hairline },
  spaced: { paddingBottom: space.md },
  quote: {
    paddingHorizontal: 10,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.well,
  },
}));
