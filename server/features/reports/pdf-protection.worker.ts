import { getDocument, PermissionFlag, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { UnreadableFile } from '../../platform/tabular/unreadable';

const refusal = (fault: string): UnreadableFile =>
  new UnreadableFile(`This PDF ${fault}. Upload a copy with no protection: only you and the client can reach it.`);

/** A PDF that only restricts editing is encrypted too, but opens with no password. */
export async function requireOpenAndPrintable(content: Uint8Array): Promise<void> {
  const loading = getDocument({ data: content, isEvalSupported: false, verbosity: VerbosityLevel.ERRORS });
  try {
    const pdf = await loading.promise.catch(({ name }: Error) => {
      throw refusal(
        name === 'PasswordException' ? 'is protected with a password' : 'is encrypted, and cannot be opened',
      );
    });
    const permissions = await pdf.getPermissions();
    if (permissions && !permissions.includes(PermissionFlag.PRINT)) throw refusal('forbids printing');
  } finally {
    await loading.destroy();
  }
}
