import { lazy } from 'react';

/** Loaded on demand, so that a client's first load doesn't wait for the staff's screens. */
export const StaffApp = lazy(() => import('./StaffNavigator'));
