import { type ScreensOf, tab } from '../../routing/define';
import { moreTab } from '../common/more';
import { recommendationsTab } from './recommendations';
import { holdingsTab } from './holdings';
import { dashboardTab } from './dashboard';
import { portfolioTab } from './portfolio';
import { reportsTab } from './reports';
import { prefetchServices, serviceScreens } from './services';
import { sessionsTab } from './sessions';

export const CLIENT_TABS = [
  dashboardTab,
  portfolioTab,
  holdingsTab,
  recommendationsTab,
  sessionsTab,
  reportsTab,
  tab({ ...moreTab, screens: { ...moreTab.screens, ...serviceScreens }, prefetchOnOpen: prefetchServices }),
] as const;

export type ClientScreens = ScreensOf<(typeof CLIENT_TABS)[number]>;
