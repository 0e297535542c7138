import { MEGABYTE } from '@shared/contracts/fields';
import { type Firm, firmFields, MAX_LOGO_BYTES } from '@shared/contracts/firm';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ImageUp from 'lucide-react-native/icons/image-up';
import { type ReactElement, useState } from 'react';
import { useFirmSettings, useRemoveLogo, useUpdateFirm, useUploadLogo } from '../../../api/firm';
import { FormSheet, pickFile, TextField, useContractForm } from '../../../components/forms';
import { Brand, Button, Card, confirm, Notice, Screen, Section, Stack, Text, toast } from '../../../components/ui';
import { refusalOf } from '../../../lib/errors';

function DetailsSheet({ firm, onClose }: { firm: Firm; onClose: () => void }): ReactElement {
  const update = useUpdateFirm();
  const form = useContractForm(firmFields, {
    name: firm.name ?? '',
    registrationNumber: firm.registrationNumber ?? '',
  });
  return (
    <FormSheet title="Name and number" form={form} record={firm} onSubmit={(_, edit) => update(edit)} onClose={onClose}>
      <TextField form={form} name="name" label="Name of the firm" />
      <TextField
        form={form}
        name="registrationNumber"
        label="Registration number"
        autoCapitalize="characters"
        autoCorrect={false}
        hint="Your SEBI registration or AMFI ARN."
      />
    </FormSheet>
  );
}

function LogoCard({ hasLogo }: { hasLogo: boolean }): ReactElement {
  const [upload] = useUploadLogo();
  const remove = useRemoveLogo();
  const [problem, setProblem] = useState<string>();

  async function chooseLogo(): Promise<void> {
    const file = await pickFile(['image/png', 'image/jpeg']);
    if (!file) return;
    setProblem(undefined);
    try {
      await upload({ file });
      toast('Logo saved');
    } catch (error) {
      const { fields, message } = refusalOf(error);
      setProblem(fields?.file ?? message);
    }
  }

  async function removeLogo(): Promise<void> {
    if (await confirm({ title: 'Remove the logo?', action: 'Remove', destructive: true })) await remove();
  }

  return (
    <Card>
      <Stack>
        <Text color="muted">
          {`A PNG or JPEG of up to ${MAX_LOGO_BYTES / MEGABYTE} MB, square or wide. It is always shown on white.`}
        </Text>
        {problem && (
          <Notice role="alert" tone="loss" icon={CircleAlert}>
            {problem}
          </Notice>
        )}
        <Button
          needsNetwork
          variant="secondary"
          icon={ImageUp}
          label={hasLogo ? 'Replace logo' : 'Upload logo'}
          onPress={chooseLogo}
        />
        {hasLogo && <Button needsNetwork variant="secondary" label="Remove logo" onPress={removeLogo} />}
      </Stack>
    </Card>
  );
}

export function FirmScreen(): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Screen title="Firm" query={useFirmSettings()}>
      {(firm) => (
        <>
          <Card>
            <Stack gap="lg">
              <Brand large />
              <Text color="muted">
                This is how your firm appears on the sign-in screen, in the menu, in every email and on reviews.
              </Text>
              <Button
                needsNetwork
                label={firm.name ? 'Edit name and number' : 'Set name and number'}
                onPress={() => setIsEditing(true)}
              />
            </Stack>
          </Card>
          <Section title="Logo">
            <LogoCard hasLogo={firm.logo !== null} />
          </Section>
          {isEditing && <DetailsSheet firm={firm} onClose={() => setIsEditing(false)} />}
        </>
      )}
    </Screen>
  );
}
