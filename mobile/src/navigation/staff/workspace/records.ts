import { ClientLogScreen } from '../../../screens/staff/audit/AuditLogScreens';
import { ClientsScreen } from '../../../screens/staff/clients/ClientsScreen';
import { WorkspaceScreen } from '../../../screens/staff/clients/WorkspaceScreen';
import { EditHoldingScreen, NewHoldingScreen } from '../../../screens/staff/holdings/HoldingFormScreen';
import { EditEntryScreen, NewEntryScreen } from '../../../screens/staff/ledger/EntryFormScreen';
import { FundLedgerScreen } from '../../../screens/staff/ledger/FundLedgerScreen';
import { NavPointsScreen } from '../../../screens/staff/ledger/NavPointsScreen';
import { EditSipScreen, NewSipScreen } from '../../../screens/staff/sips/SipFormScreen';
import { screen } from '../../define';

export const recordScreens = {
  Clients: screen('clients', ClientsScreen),
  Workspace: screen('clients/:clientId', WorkspaceScreen),
  NewHolding: screen('clients/:clientId/holdings/new', NewHoldingScreen),
  EditHolding: screen('clients/:clientId/holdings/:id', EditHoldingScreen),
  FundLedger: screen('clients/:clientId/funds/:id', FundLedgerScreen),
  NavPoints: screen('clients/:clientId/funds/:id/navs', NavPointsScreen),
  NewEntry: screen('clients/:clientId/funds/:holdingId/new', NewEntryScreen),
  EditEntry: screen('clients/:clientId/transactions/:id', EditEntryScreen),
  NewSip: screen('clients/:clientId/sips/new', NewSipScreen),
  EditSip: screen('clients/:clientId/sips/:id', EditSipScreen),
  ClientLog: screen('clients/:clientId/log', ClientLogScreen),
};
