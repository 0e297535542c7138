import type { PickedFile } from '../lib/pickFile';

/** Takes files that are dropped anywhere on the screen, and says whether some hover over it. Phones have no dropping. */
export const useFileDrop = (_onDrop: (files: PickedFile[]) => void): boolean => false;
