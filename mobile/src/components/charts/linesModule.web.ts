/** Victory is a seventh of the app's JavaScript, so a browser fetches it after the first screen. */
import { useEffect, useState } from 'react';
import { useIsOnline } from '../../store/hooks';
import type { LinesModule } from './linesModule';

let loaded: LinesModule | undefined;

export const loadLines = async (): Promise<LinesModule> => (loaded = await import('./Lines'));

export function useLines(): LinesModule | undefined {
  const [lines, setLines] = useState(loaded);
  const isOnline = useIsOnline();
  // If it can't be fetched, the figures still show, and the next change of network tries again.
  useEffect(() => void loadLines().then(setLines, () => undefined), [isOnline]);
  return lines;
}
