import type { ReactElement } from 'react';
import Pdf from 'react-native-pdf';
import type { PdfFile } from '../../lib/pdf/pdfCache';
import { space, useColors } from '../../theme';

export interface PdfViewProps {
  file: PdfFile;
  onError: () => void;
}

const FIT_WIDTH = 0;

export function PdfView({ file, onError }: PdfViewProps): ReactElement {
  return (
    <Pdf
      source={{ uri: file.uri }}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      spacing={space.md}
      onError={onError}
      style={{ flex: 1, backgroundColor: useColors().page }}
    />
  );
}
