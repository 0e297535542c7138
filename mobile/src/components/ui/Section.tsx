import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface SectionHeaderProps {
  title: ReactNode;
  /** At the right: a few words, or a control. */
  detail?: ReactNode;
}

export function SectionHeader({ title, detail }: SectionHeaderProps): ReactElement {
  return (
    <Row justify="space-between" gap="md" style={styles.header}>
      <Text role="heading" aria-level={2} variant="section" color="muted">
        {title}
      </Text>
      {typeof detail === 'string' ? (
        <Text variant="caption" color="muted" align="right">
          {detail}
        </Text>
      ) : (
        detail
      )}
    </Row>
  );
}

export function Section({ children, ...header }: SectionHeaderProps & { children: ReactNode }): ReactElement {
  return (
    <Stack gap="sm">
      <SectionHeader {...header} />
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ header: { marginTop: space.md - 2, paddingHorizontal: 2 } });
