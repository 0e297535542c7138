import type { ReactElement } from 'react';
import { useClient } from '../../../api/clients';
import { Avatar, Row, Text } from '../../../components/ui';

/** Says whose records these are, so that nothing is filed under the wrong client. */
export function ForClient({ clientId }: { clientId: string }): ReactElement {
  const name = useClient({ params: { id: clientId } }).data?.name ?? '';
  return (
    <Row>
      <Avatar name={name} size={32} />
      <Text variant="strong">{name}</Text>
    </Row>
  );
}
