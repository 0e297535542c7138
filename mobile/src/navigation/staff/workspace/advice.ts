import { ClientRecommendationsScreen } from '../../../screens/staff/advice/ClientRecommendationsScreen';
import { screen } from '../../define';

export const adviceScreens = {
  ClientRecommendations: screen('clients/:clientId/recommendations', ClientRecommendationsScreen),
};
