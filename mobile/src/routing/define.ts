import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType, ReactNode } from 'react';
import type { Prefetch } from '../api/core';

export interface ScreenDefinition<Params> {
  component: (params: Params) => ReactNode;
  path: string;
}

type Screens = Record<string, ScreenDefinition<never>>;

/**
 * Declares a screen at a URL. Its props are its params, and are strings because they live in that URL: `:name` parts
 * in the path, and the rest in the query.
 */
export function screen(path: string, component: () => ReactNode): ScreenDefinition<object>;
export function screen<Params extends { [K in keyof Params]: string | undefined }>(
  path: string,
  component: (params: Params) => ReactNode,
): ScreenDefinition<Params>;
export function screen(path: string, component: ScreenDefinition<never>['component']): ScreenDefinition<never> {
  return { path, component };
}

export interface Tab<S extends Screens = Screens> {
  label: string;
  /** For a phone's tab bar, where the label is too long. */
  shortLabel?: string;
  icon: LucideIcon;
  /** The tab's stack, starting with its first screen. */
  screens: S;
  useBadge?: () => number | undefined;
  /** Runs at sign-in, where every call is paid for by every client: for the tab's first screen alone. */
  prefetch?: Prefetch;
  /** Runs once the tab has been opened. */
  prefetchOnOpen?: Prefetch;
}

export const tab = <S extends Screens>(definition: Tab<S>): Tab<S> => definition;

export const firstScreenOf = ({ screens }: Tab): string => Object.keys(screens)[0] ?? '';

export const routeNameOf = ({ label }: Tab): string => `${label} tab`;

export const componentOf = (definition: ScreenDefinition<never>): ComponentType<object> =>
  definition.component as ComponentType<object>;

/** All the screens of a union of tabs. */
export type ScreensOf<T> = (T extends Tab<infer S> ? (screens: S) => void : never) extends (screens: infer All) => void
  ? All
  : never;
