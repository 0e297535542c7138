import { MarketDataScreen } from '../../../screens/staff/market/MarketDataScreen';
import { screen } from '../../define';

export const navScreens = {
  MarketData: screen('market', MarketDataScreen),
};
