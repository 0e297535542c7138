import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Icon, type IconType, Text, Touchable } from '../ui';
import { useInputStyles } from '../ui/Input';

interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  /** The id of the error or hint, for the input that it describes. */
  noteId?: string;
  children: ReactNode;
}

/** A field's label above it, and its error or hint below. */
export function FieldFrame({ label, hint, error, noteId, children }: FieldFrameProps): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      {children}
      {error !== undefined ? (
        <Text id={noteId} role="alert" aria-live="polite" variant="caption" weight="medium" color="loss">
          {error}
        </Text>
      ) : (
        Boolean(hint) && (
          <Text id={noteId} variant="caption" color="muted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

interface ChoiceBoxProps {
  label: string;
  /** What is chosen, if anything. */
  text: string | undefined;
  placeholder: string;
  icon: IconType;
  invalid: boolean;
  onPress: () => unknown;
}

/** Looks like an input, and opens a picker. */
export function ChoiceBox({ label, text, placeholder, icon, invalid, onPress }: ChoiceBoxProps): ReactElement {
  const input = useInputStyles();
  return (
    <Touchable
      aria-label={`${label}: ${text ?? placeholder}`}
      onPress={onPress}
      style={[input.box, styles.choice, invalid && input.invalid]}
    >
      <Text variant="prose" color={text ? 'text' : 'muted'} style={styles.choiceText}>
        {text ?? placeholder}
      </Text>
      <Icon icon={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  choice: { flexGrow: 1, flexShrink: 1, paddingRight: space.md, paddingVertical: space.sm },
  choiceText: { flex: 1, fontSize: 16 },
});
