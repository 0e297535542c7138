import type { OrderKind } from '@shared/orders';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import CalendarMinus from 'lucide-react-native/icons/calendar-minus';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { IconType } from '../ui';

export const ORDER_ICONS: Record<OrderKind, IconType> = {
  purchase: CirclePlus,
  redemption: CircleMinus,
  switch: ArrowRightLeft,
  sip_start: CalendarPlus,
  sip_change: CalendarCog,
  sip_stop: CircleStop,
  stp: CalendarSync,
  swp: CalendarMinus,
};

/** Advice with no order has the Advice tab's icon. */
export const iconOfAdvice = (order: { kind: OrderKind } | null): IconType =>
  order ? ORDER_ICONS[order.kind] : Lightbulb;
