import { type ScreensOf, tab } from '../../routing/define';
import { moreTab } from '../common/more';
import { adviceTab } from './advice';
import { assetsTab } from './assets';
import { dashboardTab } from './dashboard';
import { portfolioTab } from './portfolio';
import { reportsTab } from './reports';
import { fetchServicesAhead, serviceScreens } from './services';
import { sessionsTab } from './sessions';

export const CLIENT_TABS = [
  dashboardTab,
  portfolioTab,
  assetsTab,
  adviceTab,
  sessionsTab,
  reportsTab,
  tab({ ...moreTab, screens: { ...moreTab.screens, ...serviceScreens }, fetchAhead: fetchServicesAhead }),
] as const;

export type ClientScreens = ScreensOf<(typeof CLIENT_TABS)[number]>;
