import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useNewsSetting, useSetNewsSetting } from '../../api/news';
import { ListRow, SwitchRow } from '../../components/ui';

const LABEL = 'Email me news';
const HINT = 'New advice and reports, and how your orders went';

export function NewsSetting(): ReactElement {
  const { data, refetch } = useNewsSetting();
  const save = useSetNewsSetting();
  if (!data) return <ListRow icon={Mail} title={LABEL} subtitle={HINT} />;
  return (
    <SwitchRow
      needsNetwork
      icon={Mail}
      label={LABEL}
      hint={HINT}
      value={data.wantsEmails}
      onChange={(wantsEmails) => save({ body: { wantsEmails } }).then(refetch)}
    />
  );
}
