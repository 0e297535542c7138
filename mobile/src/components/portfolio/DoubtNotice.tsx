import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Notice } from '../ui';

/** Warns that a value may be wrong because a change of face value may not have been recorded. */
export function DoubtNotice({ name = 'a fund' }: { name?: string }): ReactElement {
  return (
    <Notice icon={TriangleAlert}>
      {`The value of ${name} may be far out: its NAV has leapt as if the units were split or combined. ` +
        'Your advisor can settle this by loading its NAV history.'}
    </Notice>
  );
}
