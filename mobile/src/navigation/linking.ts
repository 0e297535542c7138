import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import { firstScreenOf, routeNameOf, type Tab } from './define';
import { currentLink } from './location';

export function linkingFor(tabs: readonly Tab[]): LinkingOptions<ParamListBase> {
  const stackOf = (tab: Tab): object => ({
    initialRouteName: firstScreenOf(tab),
    screens: Object.fromEntries(Object.entries(tab.screens).map(([name, { path }]) => [name, path])),
  });
  return {
    prefixes: ['clientportal://'],
    getInitialURL: currentLink,
    config: { screens: Object.fromEntries(tabs.map((tab) => [routeNameOf(tab), stackOf(tab)])) },
  };
}
