import SquareKanban from 'lucide-react-native/icons/square-kanban';
import { useOpenActionCount } from '../../api/actions';
import { ActionScreen } from '../../screens/staff/actions/ActionScreen';
import { ActionsScreen } from '../../screens/staff/actions/ActionsScreen';
import { RecordTransactionScreen } from '../../screens/staff/actions/RecordTransactionScreen';
import { screen, tab } from '../../routing/define';

export const actionsTab = tab({
  label: 'Action board',
  shortLabel: 'Board',
  icon: SquareKanban,
  screens: {
    Actions: screen('board', ActionsScreen),
    Action: screen('board/:id', ActionScreen),
    RecordTransaction: screen('board/:id/transaction', RecordTransactionScreen),
  },
  useBadge: useOpenActionCount,
});
