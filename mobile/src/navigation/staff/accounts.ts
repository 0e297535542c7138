import { ClientAccountScreen, NewClientScreen, NewStaffScreen } from '../../screens/staff/accounts/AccountScreens';
import { screen } from '../define';

/** An admin keeps clients' accounts, and has no workspace. */
export const accountScreens = {
  ClientAccount: screen('clients/:clientId/account', ClientAccountScreen),
  NewClient: screen('clients/new', NewClientScreen),
  // Also here, so that saving one of the first steps leads back to the rest.
  NewStaff: screen('clients/staff/new', NewStaffScreen),
};
