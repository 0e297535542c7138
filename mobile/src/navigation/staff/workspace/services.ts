import { ReportScreen } from '../../../screens/client/reports/ReportScreen';
import { ClientInterestsScreen } from '../../../screens/staff/accounts/ClientInterestsScreen';
import { ClientReportsScreen } from '../../../screens/staff/reports/ClientReportsScreen';
import { EditReportScreen } from '../../../screens/staff/reports/EditReportScreen';
import { NewReportScreen } from '../../../screens/staff/reports/NewReportScreen';
import { ClientSessionsScreen } from '../../../screens/staff/sessions/ClientSessionsScreen';
import { NewSessionScreen } from '../../../screens/staff/sessions/NewSessionScreen';
import { StaffSessionScreen } from '../../../screens/staff/sessions/StaffSessionScreen';
import { ClientTodosScreen } from '../../../screens/staff/todos/ClientTodosScreen';
import { screen } from '../../define';

export const serviceScreens = {
  ClientSessions: screen('clients/:clientId/sessions', ClientSessionsScreen),
  NewSession: screen('clients/:clientId/sessions/new', NewSessionScreen),
  ClientSession: screen('clients/:clientId/sessions/:id', StaffSessionScreen),
  ClientReports: screen('clients/:clientId/reports', ClientReportsScreen),
  NewReport: screen('clients/:clientId/reports/new', NewReportScreen),
  ClientReport: screen('clients/:clientId/reports/:id', ReportScreen),
  EditReport: screen('clients/:clientId/reports/:id/edit', EditReportScreen),
  ClientTodos: screen('clients/:clientId/todos', ClientTodosScreen),
  ClientInterests: screen('clients/:clientId/interests', ClientInterestsScreen),
};
