import type { reviewRoutes } from '@shared/contracts/reviews';
import type { RequestOf } from '@shared/contracts/route';
import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactElement } from 'react';
import { useDownloadReview } from '../../../api/reviews';
import { ListRow } from '../../../components/ui';
import { useAsyncPress } from '../../../hooks/useAsyncPress';

interface ReviewRowProps {
  query: RequestOf<typeof reviewRoutes.download>['query'];
  lastDay: string;
}

/** Saves the review of the period and holder on screen. */
export function ReviewRow({ query, lastDay }: ReviewRowProps): ReactElement {
  const download = useDownloadReview();
  const [save, isBusy] = useAsyncPress(() => download(`Portfolio review ${lastDay}.pdf`, { query }));
  return (
    <ListRow
      needsNetwork
      tone="accent"
      icon={FileDown}
      title="Download a review"
      subtitle={isBusy ? 'Preparing it…' : 'A PDF of the period on the chart'}
      chevron={false}
      onPress={() => save()}
    />
  );
}
