import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';

export type PickedFile = DocumentPickerAsset;

/** Opens the system's file picker for the given media types; null if the user backs out. */
export async function pickFile(types?: string[]): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: types, base64: false });
  return assets?.[0] ?? null;
}

/** The same for any number of files; none if the user backs out. */
export async function pickFiles(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  return assets ?? [];
}
