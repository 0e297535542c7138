/** The marks on an action's card, such as its age and any trouble with its email. */
import { isOverdue } from '@shared/actions';
import type { Action } from '@shared/contracts/actions';
import { today } from '@shared/dates';
import Clock from 'lucide-react-native/icons/clock';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import MailX from 'lucide-react-native/icons/mail-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconType, Notice, Pill, Row, Text } from '../ui';
import { ageOf, shortDay } from '../recommendations/wording';

export function Mark({ icon, text }: { icon?: IconType; text: string }): ReactElement {
  return (
    <Row gap="xs" style={{ flexShrink: 1 }}>
      {icon && <Icon icon={icon} size={13} />}
      <Text variant="caption" color="muted" numberOfLines={1}>
        {text}
      </Text>
    </Row>
  );
}

export function AgeMark({ action }: { action: Action }): ReactElement {
  const { actionStatus, decidedAt, closedAt } = action;
  const age = ageOf(decidedAt);
  if (isOverdue(action, today())) {
    return (
      <View accessible role="img" aria-label={`Overdue: open for ${age}`}>
        <Pill icon={Clock} label={age} tone="accent" />
      </View>
    );
  }
  return (
    <View>
      {actionStatus === 'done' && closedAt ? <Mark text={shortDay(closedAt)} /> : <Mark icon={Clock} text={age} />}
    </View>
  );
}

export function EmailTrouble({ action, onResend }: { action: Action; onResend: () => unknown }): ReactElement | null {
  if (action.emailRetrying) return <Notice icon={MailWarning}>Email retrying</Notice>;
  if (action.emailStatus !== 'failed') return null;
  return (
    <Notice tone="loss" icon={MailX} action={{ label: 'Resend', onPress: onResend, needsNetwork: true }}>
      <Text weight="semibold">Email failed</Text>
    </Notice>
  );
}
