import type { ScreensOf } from '../../routing/define';
import { moreTab } from '../common/more';
import { adviceTab } from './advice';
import { articlesTab } from './articles';
import { backupsTab } from './backups';
import { boardTab } from './board';
import { accountsTab, clientsTab } from './clients';
import { directoryTab } from './directory';
import { marketTab } from './market';
import { requestsTab } from './requests';
import { sessionsTab } from './sessions';

export const STAFF_TABS = {
  advisor: [clientsTab, adviceTab, boardTab, requestsTab, sessionsTab, articlesTab, marketTab, moreTab],
  execution: [boardTab, requestsTab, moreTab],
  scheduling: [sessionsTab, moreTab],
  admin: [accountsTab, directoryTab, boardTab, requestsTab, sessionsTab, marketTab, backupsTab, moreTab],
} as const;

export type StaffScreens = ScreensOf<(typeof STAFF_TABS)[keyof typeof STAFF_TABS][number]>;
