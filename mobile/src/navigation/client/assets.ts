import { holdingRoutes } from '@shared/contracts/holdings';
import Wallet from 'lucide-react-native/icons/wallet';
import { AssetScreen } from '../../screens/client/assets/AssetScreen';
import { AssetsScreen } from '../../screens/client/assets/AssetsScreen';
import { FundHistoryScreen } from '../../screens/client/portfolio/FundHistoryScreen';
import { FundScreen } from '../../screens/client/portfolio/FundScreen';
import { screen, tab } from '../../routing/define';

export const assetsTab = tab({
  label: 'Assets',
  icon: Wallet,
  screens: {
    Assets: screen('assets', AssetsScreen),
    Asset: screen('assets/:id', AssetScreen),
    Fund: screen('assets/:id/performance', FundScreen),
    FundHistory: screen('assets/:id/transactions', FundHistoryScreen),
  },
  fetchAhead: (load) => load.one(holdingRoutes.list),
});
