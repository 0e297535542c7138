import FileX from 'lucide-react-native/icons/file-x';
import { type ReactElement, useState } from 'react';
import type { PdfFile } from '../../lib/pdf/pdfCache';
import { EmptyState } from '../ui';
import { PdfView } from './PdfView';

export function PdfPages({ file }: { file: PdfFile }): ReactElement {
  const [hasFailed, setHasFailed] = useState(false);
  if (!hasFailed) return <PdfView file={file} onError={() => setHasFailed(true)} />;
  return (
    <EmptyState
      icon={FileX}
      tone="loss"
      title="This PDF didn’t open"
      message="If it fails again while you are online, it is damaged or needs a password, and has to be published afresh."
      action={{ label: 'Retry', variant: 'secondary', onPress: () => setHasFailed(false) }}
    />
  );
}
