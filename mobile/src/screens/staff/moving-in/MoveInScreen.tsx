import type { Newcomer } from '@shared/contracts/moving-in';
import FileUp from 'lucide-react-native/icons/file-up';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useReadClientList, useWaitingNewcomers } from '../../../api/moving-in';
import { type PickedFile, pickFile } from '../../../components/forms';
import { Button, Loaded, Row, Text } from '../../../components/ui';
import { FileCard } from '../../../components/uploads/FileCard';
import { type Refusal, RefusalNotice, UploadProgress } from '../../../components/uploads/UploadState';
import { refusalOf } from '../../../lib/errors';
import { useNav } from '../../../routing';
import { MovePreview } from './MovePreview';

/** One investor, with everyone else who has their email. */
function selectAround(newcomers: readonly Newcomer[], key: string): Newcomer[] {
  const email = newcomers.find((it) => it.key === key)?.email;
  return newcomers.filter((it) => it.key === key || (email && it.email === email));
}

/** Creates clients from the investors who wait in registrars' files, or from the firm's own list. */
export function MoveInScreen({ investor }: { investor?: string }): ReactElement {
  const nav = useNav();
  const waiting = useWaitingNewcomers();
  const [readList, progress] = useReadClientList();
  const [list, setList] = useState<{ file: PickedFile; items: Newcomer[] }>();
  const [refusal, setRefusal] = useState<Refusal>();

  async function pickList(): Promise<void> {
    const file = await pickFile();
    if (!file) return;
    setRefusal(undefined);
    try {
      setList({ file, items: (await readList({ file })).items });
    } catch (error) {
      setRefusal({ fileName: file.name, message: refusalOf(error).message });
    }
  }

  return (
    <Loaded title="Create clients" query={waiting}>
      {({ items }) => {
        const newcomers = list?.items ?? (investor ? selectAround(items, investor) : items);
        const isEmpty = newcomers.length === 0;
        const source = (
          <FileCard
            icon={Users}
            title={list ? `From ${list.file.name}` : isEmpty ? 'No investor is waiting' : 'From the registrars’ files'}
            subtitle={isEmpty ? undefined : 'Nothing is stored until you create them'}
          >
            {isEmpty && (
              <Text color="muted">
                Upload the registrars’ files, and their investors appear here with their emails. Or start from your own
                list: a CSV or Excel file with the columns Name and Email, and Phone and Advisor if you have them.
              </Text>
            )}
            {progress !== null && <UploadProgress progress={progress} />}
            {refusal && <RefusalNotice {...refusal} />}
            {!investor && (
              <Row wrap style={{ rowGap: 0 }}>
                {isEmpty && <Button small label="Upload registrar files" onPress={() => nav.go('Feeds')} />}
                <Button
                  small
                  needsNetwork
                  variant="secondary"
                  icon={FileUp}
                  label={list ? 'Choose another list' : 'Use your own list'}
                  onPress={pickList}
                />
              </Row>
            )}
          </FileCard>
        );
        return (
          <MovePreview key={list?.file.uri ?? investor} newcomers={newcomers} wantedKey={investor} source={source} />
        );
      }}
    </Loaded>
  );
}
