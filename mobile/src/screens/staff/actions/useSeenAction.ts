import type { Action } from '@shared/contracts/actions';
import { useState } from 'react';
import { failureOf } from '../../../lib/errors';
import { useActionPage } from './useActionPage';

/**
 * The action as a form's user saw it, and the handler for a failed save. After a version conflict has been shown, it is
 * the action as it is now, so that a second submit works and nothing has to be retyped.
 */
export function useSeenAction(opened: Action): [seen: Action, onFailure: (error: unknown) => never] {
  const [first] = useState(opened);
  const [isTold, setIsTold] = useState(false);
  const latest = useActionPage(opened.id).data;
  function onFailure(error: unknown): never {
    const { status, fields } = failureOf(error);
    if (status === 409 && !fields) setIsTold(true);
    throw error;
  }
  return [(isTold && latest) || first, onFailure];
}
