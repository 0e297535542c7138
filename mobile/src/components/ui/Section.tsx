import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** At the right: a few words, or a control. */
  detail?: ReactNode;
}

/** In capitals, `SIPs` would read `SIPS`. */
const PLURAL_ACRONYM = /^[A-Z]{3,}s\b/;

export function SectionHeader({ title, detail }: SectionHeaderProps): ReactElement {
  return (
    <Row justify="space-between" gap="md" style={styles.header}>
      <Text
        role="heading"
        aria-level={2}
        variant="section"
        color="muted"
        style={PLURAL_ACRONYM.test(title) && styles.asWritten}
      >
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

const styles = StyleSheet.create({
  header: { marginTop: space.md - 2, paddingHorizontal: 2 },
  asWritten: { textTransform: 'none' },
});
