/** What stands between an action and its end, for staff: a wait, a trade to confirm, or a trade that never came. */
import { isTradeMissing, TRADE_DUE_AFTER_DAYS } from '@shared/actions';
import type { Action } from '@shared/contracts/actions';
import { today } from '@shared/dates';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useMoney } from '../../hooks/useMoney';
import { Notice, Text } from '../ui';
import { describeTrade, SEEN_IN } from './wording';

export function MatchNotice({ action: { matchedTrade } }: { action: Action }): ReactElement | null {
  const money = useMoney();
  if (!matchedTrade) return null;
  return (
    <Notice tone="gain" icon={FileCheck}>
      <Text weight="semibold">{SEEN_IN[matchedTrade.source]}</Text>
      {`\n${describeTrade(matchedTrade, money)}`}
    </Notice>
  );
}

interface WaitingNoticeProps {
  action: Pick<Action, 'waiting'>;
  title?: string;
  onClear?: () => unknown;
}

export function WaitingNotice({
  action,
  title = 'Waiting on client',
  onClear,
}: WaitingNoticeProps): ReactElement | null {
  if (!action.waiting) return null;
  return (
    <Notice icon={Hourglass} action={onClear && { label: 'Stop waiting', onPress: onClear, needsNetwork: true }}>
      <Text weight="semibold">{title}</Text>
      {`\n${action.waiting.note}`}
    </Notice>
  );
}

export function MissingTradeNotice({ action }: { action: Action }): ReactElement | null {
  if (!isTradeMissing(action, today())) return null;
  return (
    <Notice tone="loss" icon={FileQuestionMark}>
      {`Done over ${TRADE_DUE_AFTER_DAYS} days ago, and no trade is on record. Check that it went through.`}
    </Notice>
  );
}
