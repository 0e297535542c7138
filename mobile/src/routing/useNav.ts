import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { useContext, useMemo } from 'react';
import { firstScreenOf, routeNameOf, type ScreenDefinition } from './define';
import { detour, TabsContext } from './tabs';

/** `navigation/Root` adds `screens` to this, which types `useNav` without an import of the screens that call it. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type -- filled by declaration merging
export interface ScreenRegistry {}

type AllScreens = ScreenRegistry['screens'];
type ScreenName = keyof AllScreens;
type ParamsOf<Name extends ScreenName> = AllScreens[Name] extends ScreenDefinition<infer Params> ? Params : never;

type Open = <Name extends ScreenName>(
  name: Name,
  ...params: object extends ParamsOf<Name> ? [params?: ParamsOf<Name>] : [params: ParamsOf<Name>]
) => void;

interface Nav {
  /** Opens a screen: in this stack if it is declared here, and otherwise in the tab that has it. */
  go: Open;
  /** Swaps this screen for another of its stack. */
  replace: Open;
  /** Returns to an earlier screen of this stack, opening it if it isn't there. */
  backTo: Open;
  back: () => void;
  /** Changes this screen's own params, and its URL with them. */
  setParams: (params: Record<string, string | undefined>) => void;
  /** Whether the signed-in role has this screen. */
  has: (name: ScreenName) => boolean;
}

export function useNav(): Nav {
  const navigation = useNavigation();
  const tabs = useContext(TabsContext);

  return useMemo(() => {
    const tabWith = (name: string): (typeof tabs)[number] | undefined => tabs.find(({ screens }) => name in screens);

    function go(name: string, params?: object): void {
      const inThisStack: readonly string[] = navigation.getState()?.routeNames ?? [];
      if (inThisStack.includes(name)) {
        if (detour.get()?.screen === name) detour.set(undefined);
        return navigation.dispatch(CommonActions.navigate(name, params, { pop: name === inThisStack[0] }));
      }
      const tab = tabWith(name);
      if (!tab) throw new Error(`This role has no ${name} screen.`);
      detour.set({ screen: name, from: tabs.find((other) => firstScreenOf(other) === inThisStack[0]) });
      // `initial: false` keeps the tab's first screen underneath, for Back.
      const inner = { screen: name, params, pop: true, initial: name === firstScreenOf(tab) };
      navigation.dispatch(CommonActions.navigate(routeNameOf(tab), inner));
    }

    return {
      go,
      replace: (name: string, params?: object) => navigation.dispatch(StackActions.replace(name, params)),
      backTo: (name: string, params?: object) => navigation.dispatch(StackActions.popTo(name, params)),
      back: () => navigation.goBack(),
      setParams: (params: object) => navigation.dispatch(CommonActions.setParams(params)),
      has: (name: string) => tabWith(name) !== undefined,
    } as Nav;
  }, [navigation, tabs]);
}
