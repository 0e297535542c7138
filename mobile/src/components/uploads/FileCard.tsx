import type { ReactElement, ReactNode } from 'react';
import type { Tone } from '../../theme';
import { Card, IconDisc, type IconType, Row, Stack, Text } from '../ui';

interface FileCardProps {
  icon: IconType;
  tone?: Tone;
  title: string;
  subtitle?: string;
  children?: ReactNode;
}

/** One step of an upload: what it is about, then its figures or its buttons. */
export function FileCard({ icon, tone = 'accent', title, subtitle, children }: FileCardProps): ReactElement {
  return (
    <Card>
      <Stack gap="lg">
        <Row gap="md">
          <IconDisc icon={icon} tone={tone} />
          <Stack grow gap="none">
            <Text variant="subheading">{title}</Text>
            {subtitle !== undefined && (
              <Text variant="caption" color="muted">
                {subtitle}
              </Text>
            )}
          </Stack>
        </Row>
        {children}
      </Stack>
    </Card>
  );
}
