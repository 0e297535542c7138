import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import Pdf from 'react-native-pdf';
import type { PdfFile } from '../../lib/pdf/pdfCache';
import { toast } from '../../lib/toast';
import { space, useColors } from '../../theme';

export interface PdfViewProps {
  file: PdfFile;
  onError: () => void;
}

const FIT_WIDTH = 0;

/** A file can name any scheme, so only those that a reader expects of a link are opened. */
function openLink(url: string): void {
  if (/^(https?|mailto|tel):/i.test(url)) openURL(url).catch(() => toast('This device can’t open that link.'));
}

export function PdfView({ file, onError }: PdfViewProps): ReactElement {
  return (
    <Pdf
      source={{ uri: file.uri }}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      spacing={space.md}
      enableDoubleTapZoom
      onPressLink={openLink}
      onError={onError}
      style={{ flex: 1, backgroundColor: useColors().page }}
    />
  );
}
