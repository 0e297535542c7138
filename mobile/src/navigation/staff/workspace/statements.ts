import { StatementImportScreen } from '../../../screens/staff/statements/StatementImportScreen';
import { screen } from '../../define';

export const statementScreens = {
  StatementImport: screen('clients/:clientId/import', StatementImportScreen),
};
