import SquareKanban from 'lucide-react-native/icons/square-kanban';
import { useOpenCount } from '../../api/actions';
import { ActionScreen } from '../../screens/staff/board/ActionScreen';
import { BoardScreen } from '../../screens/staff/board/BoardScreen';
import { RecordTransactionScreen } from '../../screens/staff/board/RecordTransactionScreen';
import { screen, tab } from '../../routing/define';

export const boardTab = tab({
  label: 'Action board',
  shortLabel: 'Board',
  icon: SquareKanban,
  screens: {
    Board: screen('board', BoardScreen),
    Action: screen('board/:id', ActionScreen),
    RecordTransaction: screen('board/:id/transaction', RecordTransactionScreen),
  },
  useBadge: useOpenCount,
});
