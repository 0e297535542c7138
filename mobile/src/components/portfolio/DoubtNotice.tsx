import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Notice } from '../ui';

/** For a value that rests on units which may have changed their face value unseen. */
export function DoubtNotice({ name = 'a fund' }: { name?: string }): ReactElement {
  return (
    <Notice icon={TriangleAlert}>
      {`The value of ${name} may be far out: its NAV has leapt as if the units were split or combined. ` +
        'Your advisor can settle this by loading its NAV history.'}
    </Notice>
  );
}
