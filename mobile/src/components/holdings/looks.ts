import type { HoldingType } from '@shared/contracts/holding-details';
import Banknote from 'lucide-react-native/icons/banknote';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { Tone } from '../../theme';
import type { IconType } from '../ui';

interface HoldingLook {
  icon: IconType;
  tone: Tone;
  /** The name of one holding of this type, in full and in short. */
  kind: string;
  noun: string;
  valueLabel: string;
  investedLabel: string;
}

export const HOLDING_LOOKS: Record<HoldingType, HoldingLook> = {
  mutual_fund: {
    icon: TrendingUp,
    tone: 'accent',
    kind: 'Mutual fund',
    noun: 'fund',
    valueLabel: 'Current value',
    investedLabel: 'Total invested',
  },
  insurance: {
    icon: ShieldCheck,
    tone: 'info',
    kind: 'Insurance policy',
    noun: 'policy',
    valueLabel: 'Surrender or fund value',
    investedLabel: 'Premiums paid',
  },
  forex: {
    icon: Banknote,
    tone: 'gain',
    kind: 'Foreign currency',
    noun: 'forex',
    valueLabel: 'Value in rupees',
    investedLabel: 'Bought for',
  },
  real_estate: {
    icon: House,
    tone: 'info',
    kind: 'Real estate',
    noun: 'property',
    valueLabel: 'Current value',
    investedLabel: 'Bought for',
  },
  other: {
    icon: PiggyBank,
    tone: 'gain',
    kind: 'Other asset',
    noun: 'asset',
    valueLabel: 'Value',
    investedLabel: 'Put in',
  },
  liability: {
    icon: Landmark,
    tone: 'loss',
    kind: 'Liability',
    noun: 'liability',
    valueLabel: 'Outstanding',
    investedLabel: 'Borrowed',
  },
};
