import type { ScreensOf } from '../../routing/define';
import { moreTab } from '../common/more';
import { recommendationsTab } from './recommendations';
import { articlesTab } from './articles';
import { auditTab } from './audit';
import { backupsTab } from './backups';
import { firmTab } from './firm';
import { actionsTab } from './actions';
import { adminClientsTab, clientsTab } from './clients';
import { adminFeedsTab, feedsTab } from './feeds';
import { usersTab } from './users';
import { navsTab } from './navs';
import { serviceRequestsTab } from './service-requests';
import { sessionsTab } from './sessions';

export const STAFF_TABS = {
  advisor: [
    clientsTab,
    recommendationsTab,
    actionsTab,
    feedsTab,
    serviceRequestsTab,
    sessionsTab,
    articlesTab,
    navsTab,
    moreTab,
  ],
  execution: [actionsTab, serviceRequestsTab, moreTab],
  scheduling: [sessionsTab, moreTab],
  admin: [
    adminClientsTab,
    usersTab,
    actionsTab,
    adminFeedsTab,
    serviceRequestsTab,
    sessionsTab,
    navsTab,
    auditTab,
    backupsTab,
    firmTab,
    moreTab,
  ],
} as const;

export type StaffScreens = ScreensOf<(typeof STAFF_TABS)[keyof typeof STAFF_TABS][number]>;
