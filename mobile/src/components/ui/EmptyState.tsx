import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space, type Tone } from '../../theme';
import { Button, type ButtonProps } from './Button';
import { IconDisc, type IconType } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

export interface EmptyStateProps {
  title: string;
  /** What to do next. */
  message?: string;
  icon?: IconType;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({ title, message, icon = Inbox, tone = 'accent', action }: EmptyStateProps): ReactElement {
  return (
    <Stack align="center" gap="lg" style={styles.state}>
      <IconDisc icon={icon} tone={tone} size={56} />
      <Stack gap="xs" style={styles.words}>
        <Text variant="subheading" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="muted" align="center">
            {message}
          </Text>
        )}
      </Stack>
      {action && <Button small {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: { paddingVertical: space.xxl + space.sm, paddingHorizontal: space.lg },
  words: { maxWidth: 340, width: '100%' },
});
