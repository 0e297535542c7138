import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { onWipe } from './wipe';

const EXPORTS = 'exports';
/** Where expo-document-picker leaves its copy of each picked file. */
const PICKED = 'DocumentPicker';

onWipe(() => {
  const folders = [EXPORTS, PICKED].map((name) => new Directory(Paths.cache, name));
  folders.filter((folder) => folder.exists).forEach((folder) => folder.delete());
});

/** Hands a file to the user through the share sheet, which is also how a phone saves one. */
export async function saveFile(name: string, mediaType: string, bytes: ArrayBuffer): Promise<void> {
  const file = new File(Paths.cache, EXPORTS, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array(bytes));
  // Android finds no app for a type that has a charset after it.
  await shareAsync(file.uri, { mimeType: mediaType.split(';')[0] });
}
