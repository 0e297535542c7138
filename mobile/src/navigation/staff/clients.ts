import Users from 'lucide-react-native/icons/users';
import { ReportScreen } from '../../screens/common/reports/ReportScreen';
import { ClientUserScreen, NewClientScreen, NewStaffScreen } from '../../screens/staff/users/UserScreens';
import { ClientInterestsScreen } from '../../screens/staff/users/ClientInterestsScreen';
import { StaffRecommendationsScreen } from '../../screens/staff/recommendations/StaffRecommendationsScreen';
import { ClientLogScreen } from '../../screens/staff/audit/AuditLogScreens';
import { BookScreen } from '../../screens/staff/book/BookScreen';
import { ClientsScreen } from '../../screens/staff/clients/ClientsScreen';
import { WorkspaceScreen } from '../../screens/staff/clients/WorkspaceScreen';
import { EditHoldingScreen, NewHoldingScreen } from '../../screens/staff/holdings/HoldingFormScreen';
import { EditLedgerEventScreen, NewLedgerEventScreen } from '../../screens/staff/ledger/LedgerEventFormScreen';
import { FundLedgerScreen } from '../../screens/staff/ledger/FundLedgerScreen';
import { NavPointsScreen } from '../../screens/staff/ledger/NavPointsScreen';
import { NavLeapsScreen } from '../../screens/staff/nav-doubts/NavLeapsScreen';
import { ClientBenchmarkScreen } from '../../screens/staff/portfolio/BenchmarkScreen';
import { TargetScreen } from '../../screens/staff/portfolio/TargetScreen';
import { ClientReportsScreen } from '../../screens/staff/reports/ClientReportsScreen';
import { EditReportScreen } from '../../screens/staff/reports/EditReportScreen';
import { NewReportScreen } from '../../screens/staff/reports/NewReportScreen';
import { NewReviewScreen } from '../../screens/staff/reviews/NewReviewScreen';
import { PublishReviewsScreen } from '../../screens/staff/reviews/PublishReviewsScreen';
import { ClientSessionsScreen } from '../../screens/staff/sessions/ClientSessionsScreen';
import { NewSessionScreen } from '../../screens/staff/sessions/NewSessionScreen';
import { StaffSessionScreen } from '../../screens/staff/sessions/StaffSessionScreen';
import { EditSipScreen, NewSipScreen } from '../../screens/staff/sips/SipFormScreen';
import { StatementImportScreen } from '../../screens/staff/statements/StatementImportScreen';
import { ClientTodosScreen } from '../../screens/staff/todos/ClientTodosScreen';
import { screen, tab } from '../../routing/define';
import { clientPortfolioScreens } from '../common/portfolio';
import { recommendationScreensAt } from './recommendations';

export const clientsTab = tab({
  label: 'Clients',
  icon: Users,
  screens: {
    Clients: screen('clients', BookScreen),
    Workspace: screen('clients/:clientId', WorkspaceScreen),
    NavLeaps: screen('clients/nav-leaps', NavLeapsScreen),
    NewHolding: screen('clients/:clientId/holdings/new', NewHoldingScreen),
    EditHolding: screen('clients/:clientId/holdings/:id', EditHoldingScreen),
    FundLedger: screen('clients/:clientId/funds/:id', FundLedgerScreen),
    NavPoints: screen('clients/:clientId/funds/:id/navs', NavPointsScreen),
    NewLedgerEvent: screen('clients/:clientId/funds/:holdingId/new', NewLedgerEventScreen),
    EditLedgerEvent: screen('clients/:clientId/transactions/:id', EditLedgerEventScreen),
    NewSip: screen('clients/:clientId/sips/new', NewSipScreen),
    EditSip: screen('clients/:clientId/sips/:id', EditSipScreen),
    ClientLog: screen('clients/:clientId/log', ClientLogScreen),
    ...clientPortfolioScreens,
    Target: screen('clients/:clientId/target', TargetScreen),
    ClientBenchmark: screen('clients/:clientId/benchmark', ClientBenchmarkScreen),
    StatementImport: screen('clients/:clientId/import', StatementImportScreen),
    ClientRecommendations: screen('clients/:clientId/recommendations', StaffRecommendationsScreen),
    ...recommendationScreensAt('clients/:clientId/recommendations'),
    ClientSessions: screen('clients/:clientId/sessions', ClientSessionsScreen),
    NewSession: screen('clients/:clientId/sessions/new', NewSessionScreen),
    ClientSession: screen('clients/:clientId/sessions/:id', StaffSessionScreen),
    ClientReports: screen('clients/:clientId/reports', ClientReportsScreen),
    NewReport: screen('clients/:clientId/reports/new', NewReportScreen),
    NewReview: screen('clients/:clientId/reports/review', NewReviewScreen),
    PublishReviews: screen('clients/reviews', PublishReviewsScreen),
    ClientReport: screen('clients/:clientId/reports/:id', ReportScreen),
    EditReport: screen('clients/:clientId/reports/:id/edit', EditReportScreen),
    ClientTodos: screen('clients/:clientId/todos', ClientTodosScreen),
    ClientInterests: screen('clients/:clientId/interests', ClientInterestsScreen),
  },
});

/** An admin keeps clients' accounts, and sees none of their records. */
export const adminClientsTab = tab({
  ...clientsTab,
  screens: {
    Clients: screen('clients', ClientsScreen),
    ClientUser: screen('clients/:clientId/account', ClientUserScreen),
    NewClient: screen('clients/new', NewClientScreen),
    // Also here, so that saving one of the first steps leads back to the rest.
    NewStaff: screen('clients/staff/new', NewStaffScreen),
  },
});
