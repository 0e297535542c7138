import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button } from '../ui';

/** The last row of a card of records, which adds another. */
export function AddRow({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return <Button needsNetwork variant="link" icon={Plus} label={label} onPress={onPress} />;
}
