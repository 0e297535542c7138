import { ROLE_LABELS, STAFF_ROLES } from '@shared/roles';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useStaff } from '../../../api/users';
import { Avatar, Button, ListRow, ListScreen } from '../../../components/ui';
import { useNav } from '../../../routing';
import { MailNotice } from './MailNotice';
import { statePillOf } from './statePill';

export function DirectoryScreen(): ReactElement {
  const nav = useNav();
  return (
    <ListScreen
      title="Directory"
      right={<Button small needsNetwork icon={Plus} label="Add staff" onPress={() => nav.go('NewStaff')} />}
      header={<MailNotice />}
      query={useStaff()}
      sections={(staff) =>
        STAFF_ROLES.map((role) => ({ title: ROLE_LABELS[role], items: staff.filter((member) => member.role === role) }))
      }
      renderItem={(member) => (
        <ListRow
          leading={<Avatar name={member.name} tone={member.disabled ? 'neutral' : 'accent'} />}
          title={member.name}
          subtitle={member.teamEmail ? `${member.email}\nTeam: ${member.teamEmail}` : member.email}
          value={statePillOf(member)}
          onPress={() => nav.go('StaffUser', { id: member.id })}
        />
      )}
      empty={{ title: 'No staff yet' }}
    />
  );
}
