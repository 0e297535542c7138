import { formatCount } from '@shared/format';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useRetryFolios, useWaitingFolios } from '../../../api/feeds';
import { Button, ListRow, ListScreen, toast } from '../../../components/ui';

export function IgnoredFoliosScreen(): ReactElement {
  const retry = useRetryFolios();
  async function bringBack(id: string): Promise<void> {
    await retry({ body: { folioIds: [id] } });
    toast('The folio is no longer ignored');
  }
  return (
    <ListScreen
      title="Ignored folios"
      query={useWaitingFolios({ query: { ignored: 'true' } })}
      renderItem={({ id, investorName, folio, rows }) => (
        <ListRow
          wholeTitle
          title={investorName}
          subtitle={`Folio ${folio} · ${formatCount(rows, 'row')}`}
          action={
            <Button
              small
              needsNetwork
              variant="secondary"
              label="Bring back"
              aria-label={`Bring back folio ${folio}`}
              onPress={() => bringBack(id)}
            />
          }
        />
      )}
      empty={{
        icon: EyeOff,
        tone: 'neutral',
        title: 'No folio is ignored',
        message: 'One that you ignore is listed here, and can be brought back.',
      }}
    />
  );
}
