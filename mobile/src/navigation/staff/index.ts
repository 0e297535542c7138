import ChartLine from 'lucide-react-native/icons/chart-line';
import Users from 'lucide-react-native/icons/users';
import { type ScreensOf, tab } from '../define';
import { moreTab } from '../more';
import { accountScreens } from './accounts';
import { adviceTab } from './advice';
import { articlesTab } from './articles';
import { backupsTab } from './backups';
import { boardTab } from './board';
import { directoryTab } from './directory';
import { benchmarkScreens } from './market/benchmark';
import { fxScreens } from './market/fx';
import { navScreens } from './market/navs';
import { requestsTab } from './requests';
import { sessionsTab } from './sessions';
import { adviceScreens } from './workspace/advice';
import { portfolioScreens } from './workspace/portfolio';
import { recordScreens } from './workspace/records';
import { serviceScreens } from './workspace/services';
import { statementScreens } from './workspace/statements';

const clientsTab = tab({
  label: 'Clients',
  icon: Users,
  screens: { ...recordScreens, ...portfolioScreens, ...statementScreens, ...adviceScreens, ...serviceScreens },
});

const accountsTab = tab({ ...clientsTab, screens: { Clients: recordScreens.Clients, ...accountScreens } });

const marketTab = tab({
  label: 'Market data',
  icon: ChartLine,
  screens: { ...navScreens, ...fxScreens, ...benchmarkScreens },
});

export const STAFF_TABS = {
  advisor: [clientsTab, adviceTab, boardTab, requestsTab, sessionsTab, articlesTab, marketTab, moreTab],
  execution: [boardTab, requestsTab, moreTab],
  scheduling: [sessionsTab, moreTab],
  admin: [accountsTab, directoryTab, boardTab, requestsTab, sessionsTab, marketTab, backupsTab, moreTab],
} as const;

export type StaffScreens = ScreensOf<(typeof STAFF_TABS)[keyof typeof STAFF_TABS][number]>;
