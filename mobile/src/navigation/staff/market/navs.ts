import { RatesLogScreen } from '../../../screens/staff/audit/AuditLogScreens';
import { MarketDataScreen } from '../../../screens/staff/market/MarketDataScreen';
import { screen } from '../../define';

export const navScreens = {
  MarketData: screen('market', MarketDataScreen),
  RatesLog: screen('market/log', RatesLogScreen),
};
