import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useNewsSetting, useSetNewsSetting } from '../../api/news';
import { SwitchRow } from '../../components/ui';

export function NewsSetting(): ReactElement {
  const { data, refetch } = useNewsSetting();
  const save = useSetNewsSetting();
  return (
    <SwitchRow
      needsNetwork
      icon={Mail}
      label="Email me news"
      hint="New advice and reports, and how your orders went"
      value={data?.wantsEmails ?? false}
      disabled={!data}
      onChange={(wantsEmails) => save({ body: { wantsEmails } }).then(refetch)}
    />
  );
}
