import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button, Divided, ListRow, Sheet } from '../ui';

interface DownloadButtonProps {
  onSaveWorkbook: () => Promise<void>;
  onSaveCsv: () => Promise<void>;
}

export function DownloadButton({ onSaveWorkbook, onSaveCsv }: DownloadButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const thenClose = (save: () => Promise<void>) => async (): Promise<void> => {
    await save();
    setIsOpen(false);
  };
  return (
    <>
      <Button needsNetwork variant="secondary" icon={Download} label="Download" onPress={() => setIsOpen(true)} />
      <Sheet visible={isOpen} title="Download" onClose={() => setIsOpen(false)}>
        <View>
          <Divided>
            <ListRow
              needsNetwork
              icon={FileSpreadsheet}
              tone="accent"
              title="Workbook for your accountant"
              subtitle="Summary, every lot, Schedule 112A and dividends, for Excel"
              onPress={thenClose(onSaveWorkbook)}
            />
            <ListRow
              needsNetwork
              icon={FileText}
              title="CSV"
              subtitle="One row for each sale and dividend, also at average cost"
              onPress={thenClose(onSaveCsv)}
            />
          </Divided>
        </View>
      </Sheet>
    </>
  );
}
