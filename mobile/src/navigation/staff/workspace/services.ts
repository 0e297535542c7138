import { ClientAccountScreen } from '../../../screens/staff/accounts/ClientAccountScreen';
import { ClientInterestsScreen } from '../../../screens/staff/accounts/ClientInterestsScreen';
import { ClientReportsScreen } from '../../../screens/staff/reports/ClientReportsScreen';
import { ClientSessionsScreen } from '../../../screens/staff/sessions/ClientSessionsScreen';
import { ClientTodosScreen } from '../../../screens/staff/todos/ClientTodosScreen';
import { NewClientScreen } from '../../../screens/staff/accounts/NewClientScreen';
import { screen } from '../../define';

export const serviceScreens = {
  ClientSessions: screen('clients/:clientId/sessions', ClientSessionsScreen),
  ClientReports: screen('clients/:clientId/reports', ClientReportsScreen),
  ClientTodos: screen('clients/:clientId/todos', ClientTodosScreen),
  ClientInterests: screen('clients/:clientId/interests', ClientInterestsScreen),
  ClientAccount: screen('clients/:clientId/account', ClientAccountScreen),
  NewClient: screen('clients/new', NewClientScreen),
};
