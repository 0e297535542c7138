import { lazy } from 'react';

/** Loaded on demand, so that clients never download the staff's screens. */
export const StaffApp = lazy(() => import('./StaffNavigator'));
