import { holdingRoutes } from '@shared/contracts/holdings';
import Wallet from 'lucide-react-native/icons/wallet';
import { HoldingScreen } from '../../screens/client/holdings/HoldingScreen';
import { HoldingsScreen } from '../../screens/client/holdings/HoldingsScreen';
import { RedeemScreen } from '../../screens/common/capital-gains/RedeemScreen';
import { FundHistoryScreen } from '../../screens/common/portfolio/FundHistoryScreen';
import { FundScreen } from '../../screens/common/portfolio/FundScreen';
import { screen, tab } from '../../routing/define';

export const holdingsTab = tab({
  label: 'Assets',
  icon: Wallet,
  screens: {
    Holdings: screen('assets', HoldingsScreen),
    Holding: screen('assets/:id', HoldingScreen),
    Fund: screen('assets/:id/performance', FundScreen),
    FundHistory: screen('assets/:id/transactions', FundHistoryScreen),
    Redeem: screen('assets/:id/redeem', RedeemScreen),
  },
  prefetch: (load) => load.one(holdingRoutes.list),
});
