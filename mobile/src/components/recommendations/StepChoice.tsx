import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space, TOUCH_TARGET } from '../../theme';
import { Icon, Input, Stack, Text, Touchable } from '../ui';

export interface Choice {
  approve?: boolean;
  reason: string;
}

interface StepChoiceProps {
  /** Which step this is, for screen readers. */
  title: string;
  choice: Choice;
  error: string | undefined;
  onChange: (choice: Choice) => void;
}

const OPTIONS = [
  { approve: false, label: 'Reject', icon: X, ink: 'loss' },
  { approve: true, label: 'Approve', icon: Check, ink: 'gain' },
] as const;

/** Neither is chosen at first, and rejecting asks why. */
export function StepChoice({ title, choice, error, onChange }: StepChoiceProps): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="sm">
      <View role="radiogroup" aria-label={title} style={styles.track}>
        {OPTIONS.map(({ approve, label, icon, ink }) => {
          const isChosen = choice.approve === approve;
          return (
            <Touchable
              repeatable
              key={label}
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChange({ ...choice, approve })}
              style={[styles.option, isChosen && styles[ink]]}
            >
              {isChosen && <Icon icon={icon} size={15} color={ink} />}
              <Text
                weight={isChosen ? 'semibold' : 'medium'}
                color={isChosen ? ink : 'muted'}
                maxFontSizeMultiplier={1.4}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {choice.approve === false && (
        <Input
          multiline
          aria-label="Reason"
          invalid={error !== undefined}
          value={choice.reason}
          onChangeText={(reason) => onChange({ ...choice, reason })}
          leading={
            <Text color="muted" aria-hidden>
              Reason
            </Text>
          }
        />
      )}
      {error && (
        <Text variant="caption" color="loss">
          {error}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radius.control + 2, backgroundColor: colors.well },
  option: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs + 2,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.control + 2,
  },
  gain: { borderColor: colors.gain, backgroundColor: colors.gainTint },
  loss: { borderColor: colors.loss, backgroundColor: colors.lossTint },
}));
