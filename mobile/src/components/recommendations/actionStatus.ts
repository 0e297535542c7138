import type { ActionStatus } from '@shared/actions';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { Tone } from '../../theme';
import type { IconType } from '../ui';

export const ACTION_TONES: Record<ActionStatus, Tone> = {
  not_started: 'neutral',
  in_progress: 'info',
  done: 'gain',
  failed: 'loss',
};

export const ACTION_ICONS: Record<ActionStatus, IconType> = {
  not_started: CircleDashed,
  in_progress: CircleDot,
  done: CircleCheck,
  failed: CircleX,
};
