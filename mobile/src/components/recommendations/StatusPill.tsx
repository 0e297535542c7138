import { ACTION_LABELS, type ActionStatus } from '@shared/actions';
import type { RecommendationSummary } from '@shared/contracts/recommendations';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Pill } from '../ui';
import { ACTION_TONES } from './actionStatus';
import { shortDay } from './wording';

export function ActionPill({ status }: { status: ActionStatus }): ReactElement {
  return <Pill label={ACTION_LABELS[status]} tone={ACTION_TONES[status]} />;
}

interface DecisionPillProps {
  recommendation: RecommendationSummary;
  pendingLabel: string;
}

export function DecisionPill({ recommendation: { status, decidedAt }, pendingLabel }: DecisionPillProps): ReactElement {
  if (!decidedAt) return <Pill label={pendingLabel} tone="accent" icon={Clock} />;
  return status === 'approved' ? (
    <Pill label={`Approved ${shortDay(decidedAt)}`} tone="gain" icon={Check} />
  ) : (
    <Pill label={`Rejected ${shortDay(decidedAt)}`} tone="loss" icon={X} />
  );
}
