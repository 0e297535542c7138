import { today } from '@shared/dates';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useRecommendationRegister } from '../../../api/recommendations';
import { Button, IconButton } from '../../../components/ui';
import { useIsWide } from '../../../theme';

/** Saves the register of recommendations as CSV: one client's, or everyone's in scope. */
export function RegisterButton({ clientId }: { clientId?: string }): ReactElement {
  const save = useRecommendationRegister();
  const control = {
    needsNetwork: true,
    icon: Download,
    label: 'Export register',
    onPress: () => save(`advice-register-${today()}.csv`, { query: { clientId } }),
  };
  return useIsWide() ? <Button small variant="secondary" {...control} /> : <IconButton {...control} />;
}
