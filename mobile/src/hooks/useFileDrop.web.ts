import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import type { PickedFile } from '../lib/pickFile';

function toPickedFile(file: File): PickedFile {
  const { name, size, type, lastModified } = file;
  return { file, name, size, mimeType: type, lastModified, uri: URL.createObjectURL(file) };
}

export function useFileDrop(onDrop: (files: PickedFile[]) => void): boolean {
  const isFocused = useIsFocused();
  const [isHovering, setIsHovering] = useState(false);
  const take = useEffectEvent(onDrop);

  useEffect(() => {
    if (!isFocused) return undefined;
    function follow(event: DragEvent): void {
      if (!event.dataTransfer?.types.includes('Files')) return;
      // Otherwise the browser opens the file in place of the app.
      event.preventDefault();
      setIsHovering(event.type === 'dragover');
      if (event.type === 'drop') take([...event.dataTransfer.files].map(toPickedFile));
    }
    const types = ['dragover', 'dragleave', 'drop'] as const;
    for (const type of types) window.addEventListener(type, follow);
    return () => types.forEach((type) => window.removeEventListener(type, follow));
  }, [isFocused]);

  return isHovering;
}
