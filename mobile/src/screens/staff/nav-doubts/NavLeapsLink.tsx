import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Card, ListRow } from '../../../components/ui';
import { useNav } from '../../../routing';

export function NavLeapsLink(): ReactElement {
  const nav = useNav();
  return (
    <Card layout="rows">
      <ListRow
        icon={TriangleAlert}
        tone="accent"
        title="NAV leaps"
        subtitle="NAVs that halved or doubled in your clients’ funds"
        onPress={() => nav.go('NavLeaps', {})}
      />
    </Card>
  );
}
