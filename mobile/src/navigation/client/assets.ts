import Wallet from 'lucide-react-native/icons/wallet';
import { AssetScreen } from '../../screens/client/assets/AssetScreen';
import { AssetsScreen } from '../../screens/client/assets/AssetsScreen';
import { screen, tab } from '../define';

export const assetsTab = tab({
  label: 'Assets',
  icon: Wallet,
  screens: {
    Assets: screen('assets', AssetsScreen),
    Asset: screen('assets/:id', AssetScreen),
  },
});
