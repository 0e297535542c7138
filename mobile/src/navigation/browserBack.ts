import { getStateFromPath, type NavigationAction } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { Tab } from '../routing/define';
import { pathsOf } from './linking';

/**
 * Whether this is the browser going Back to another tab. React Navigation passes that on as a plain "go back",
 * which the stack in view would take for its own if it had a screen to close.
 */
export function isBackToOtherTab(action: NavigationAction, tab: Tab): boolean {
  if (Platform.OS !== 'web' || action.type !== 'GO_BACK' || action.source) return false;
  return getStateFromPath(window.location.pathname, { screens: pathsOf(tab) }) === undefined;
}
