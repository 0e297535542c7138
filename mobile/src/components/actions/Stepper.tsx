import type { RecommendationSummary } from '@shared/contracts/recommendations';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, radius, TONES, useColors } from '../../theme';
import { Icon, Row, Stack, Text } from '../ui';
import { ACTION_TONES } from '../recommendations/actionStatus';
import { shortDay } from '../recommendations/wording';

interface Step {
  label: string;
  state: 'passed' | 'current' | 'failed' | 'ahead';
  color: ColorName;
}

function stepsOf({ actionStatus, decidedAt, startedAt, closedAt, withdrawnAt }: RecommendationSummary): Step[] {
  const status = actionStatus ?? 'not_started';
  const color = TONES[ACTION_TONES[status === 'failed' ? 'not_started' : status]].ink;
  const on = (word: string, moment: string | null): string =>
    moment ? `${word} ${shortDay(moment).replace(' ', '\u00a0')}` : word;
  // An action that went straight to done has no start time, so its end time serves for both.
  const started = startedAt ?? (status === 'done' ? closedAt : null);
  return [
    { label: on('Approved', decidedAt), state: 'passed', color },
    started
      ? { label: on('Started', started), state: status === 'in_progress' ? 'current' : 'passed', color }
      : { label: status === 'failed' ? 'Never started' : 'In progress', state: 'ahead', color },
    status === 'failed'
      ? { label: on(withdrawnAt ? 'Withdrawn' : 'Failed', closedAt), state: 'failed', color: 'loss' }
      : { label: on('Done', closedAt), state: status === 'done' ? 'passed' : 'ahead', color },
  ];
}

function Dot({ state, color }: Step): ReactElement {
  const colors = useColors();
  const ink = colors[state === 'ahead' ? 'inputBorder' : color];
  const isFilled = state === 'passed' || state === 'failed';
  return (
    <View style={[styles.dot, { borderColor: ink }, isFilled && { backgroundColor: ink }]}>
      {isFilled && <Icon icon={state === 'failed' ? X : Check} size={11} color="card" strokeWidth={3.5} />}
      {state === 'current' && <View style={[styles.core, { backgroundColor: ink }]} />}
    </View>
  );
}

const ALIGNMENTS = ['left', 'center', 'right'] as const;

/** Approved, started, done: how far an action has come. */
export function Stepper({ action }: { action: RecommendationSummary }): ReactElement {
  const colors = useColors();
  const steps = stepsOf(action);
  const reached = steps.filter(({ state }) => state !== 'ahead').map(({ label }) => label);
  return (
    <Stack gap="xs" accessible role="img" aria-label={reached.join(', ')}>
      <Row gap="xs">
        {steps.map((step, index) => (
          <Fragment key={index}>
            {index > 0 && (
              <View
                style={[styles.line, { backgroundColor: colors[step.state === 'ahead' ? 'hairline' : step.color] }]}
              />
            )}
            <Dot {...step} />
          </Fragment>
        ))}
      </Row>
      <Row gap="xs" align="flex-start">
        {steps.map(({ label }, index) => (
          <Text key={index} variant="micro" color="muted" align={ALIGNMENTS[index]} style={styles.label}>
            {label}
          </Text>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: 16,
    height: 16,
    borderRadius: radius.round,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
  core: { width: 7, height: 7, borderRadius: radius.round },
  line: { flex: 1, height: 2, borderRadius: radius.round },
  label: { flex: 1 },
});
