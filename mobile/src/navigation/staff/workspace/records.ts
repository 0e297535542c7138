import { ClientsScreen } from '../../../screens/staff/clients/ClientsScreen';
import { WorkspaceScreen } from '../../../screens/staff/clients/WorkspaceScreen';
import { screen } from '../../define';

export const recordScreens = {
  Clients: screen('clients', ClientsScreen),
  Workspace: screen('clients/:clientId', WorkspaceScreen),
};
