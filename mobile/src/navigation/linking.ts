import { getStateFromPath, type LinkingOptions, type ParamListBase } from '@react-navigation/native';
import { firstScreenOf, routeNameOf, type Tab } from '../routing/define';
import { currentLink } from '../lib/location';
import { screensAbove } from './screensAbove';

export const pathsOf = (tab: Tab): Record<string, string> =>
  Object.fromEntries(Object.entries(tab.screens).map(([name, { path }]) => [name, path]));

export function linkingFor(tabs: readonly Tab[]): LinkingOptions<ParamListBase> {
  const stackOf = (tab: Tab): object => ({ initialRouteName: firstScreenOf(tab), screens: pathsOf(tab) });
  return {
    prefixes: ['clientportal://'],
    getInitialURL: currentLink,
    config: { screens: Object.fromEntries(tabs.map((tab) => [routeNameOf(tab), stackOf(tab)])) },
    // After a link or a reload, Back climbs the URL a step at a time.
    getStateFromPath(path, config) {
      const state = getStateFromPath(path, config);
      const [opened] = state?.routes ?? [];
      const tab = tabs.find((candidate) => routeNameOf(candidate) === opened?.name);
      const [first, target] = opened?.state?.routes ?? [];
      if (!opened || !tab || !first || !target) return state;
      const routes = [first, ...screensAbove(tab.screens, target), target];
      return { routes: [{ ...opened, state: { index: routes.length - 1, routes } }] };
    },
  };
}
