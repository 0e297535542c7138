import { splitFundName } from '@shared/fund-name';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Notice } from '../ui';

/** Warns that a value may be wrong because nothing explains a leap in its NAV. */
export function DoubtNotice({ name = 'a fund' }: { name?: string }): ReactElement {
  return (
    <Notice icon={TriangleAlert}>
      {`The value of ${splitFundName(name).shortName} may be far out: its NAV has leapt, and your advisor has yet to confirm why.`}
    </Notice>
  );
}
