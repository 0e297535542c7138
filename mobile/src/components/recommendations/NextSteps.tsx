import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { IconDisc, Row, Section, Text } from '../ui';

const STEPS = [
  [Mail, 'We email your execution team'],
  [ArrowRightLeft, 'They carry out the recommendation'],
  [ListChecks, 'You follow its status under Actions'],
] as const;

export function NextSteps(): ReactElement {
  return (
    <Section title="If you approve">
      {STEPS.map(([icon, text]) => (
        <Row key={text} gap="md">
          <IconDisc icon={icon} size={28} />
          <Text>{text}</Text>
        </Row>
      ))}
    </Section>
  );
}
