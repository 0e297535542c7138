import { FxRatesScreen } from '../../../screens/staff/market/FxRatesScreen';
import { screen } from '../../define';

export const fxScreens = {
  FxRates: screen('market/fx', FxRatesScreen),
};
