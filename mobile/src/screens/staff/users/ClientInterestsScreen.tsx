import { type UserProfile, interestFields } from '@shared/contracts/users';
import type { ReactElement } from 'react';
import { useSetInterests } from '../../../api/users';
import { useArticleTags } from '../../../api/articles';
import { useClient } from '../../../api/clients';
import { FormScreen, TagsField, useContractForm } from '../../../components/forms';
import { Loaded, Text } from '../../../components/ui';

export function ClientInterestsScreen({ clientId }: { clientId: string }): ReactElement {
  return (
    <Loaded title="Interests" query={useClient({ params: { id: clientId } })}>
      {(client) => <InterestsForm client={client} />}
    </Loaded>
  );
}

function InterestsForm({ client }: { client: UserProfile }): ReactElement {
  const setInterests = useSetInterests();
  const form = useContractForm(interestFields, { interests: client.interests ?? [] });
  return (
    <FormScreen
      title="Interests"
      form={form}
      record={client}
      savedMessage="Interests saved"
      onSubmit={(body, { was }) => setInterests({ params: { id: client.id }, body, was })}
    >
      <Text color="muted">{`${client.name} sees the articles with these tags, or the newest if none matches.`}</Text>
      <TagsField form={form} name="interests" label="Interests" suggestions={useArticleTags().data?.items} />
    </FormScreen>
  );
}
