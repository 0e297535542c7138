import { useRef, useState } from 'react';
import { useImportFeed } from '../../../api/feeds';
import { useLeaveGuard } from '../../../components/forms';
import { useFileDrop } from '../../../hooks/useFileDrop';
import { failureOf, isTransient } from '../../../lib/errors';
import { type PickedFile, pickFiles } from '../../../lib/pickFile';

/** Why a file was not taken. One that was is among the server's uploads. */
export interface Setback {
  file: PickedFile;
  cause: 'locked' | 'refused' | 'unsent';
  message: string;
}

export interface FeedUpload {
  /** The file on its way, how much of it is sent, and how many come after it. */
  sending: { file: PickedFile; progress: number; queued: number } | null;
  setbacks: Setback[];
  isHovering: boolean;
  /** The file whose password is being asked for. */
  asking: PickedFile | null;
  ask: (file: PickedFile | null) => void;
  pick: () => Promise<void>;
  /** Throws the refusal of a wrong password. */
  unlock: (file: PickedFile, password: string) => Promise<void>;
  resend: (file: PickedFile) => void;
  dismiss: (file: PickedFile) => void;
}

/** Sends files one after another. It belongs to its tab's first screen, which stays mounted while staff work elsewhere. */
export function useFeedUpload(): FeedUpload {
  const [importFeed, progress] = useImportFeed();
  const [queue, setQueue] = useState<PickedFile[]>([]);
  const [setbacks, setSetbacks] = useState<Setback[]>([]);
  const [asking, ask] = useState<PickedFile | null>(null);
  const lastTurn = useRef<Promise<unknown>>(undefined);
  // A registrar locks all of a firm's files alike, so those that worked are tried first. They are only in memory.
  const passwords = useRef(new Set<string>());
  const locked = useRef(new Set<PickedFile>());
  useLeaveGuard(queue.length > 1 || (queue.length > 0 && progress !== 1));

  function dismiss(file: PickedFile): void {
    locked.current.delete(file);
    setSetbacks((all) => all.filter((it) => it.file !== file));
  }

  function sendInTurn(file: PickedFile, send: () => Promise<void>): Promise<void> {
    setQueue((files) => [...files, file]);
    const turn = Promise.resolve(lastTurn.current)
      .then(send)
      .finally(() => setQueue((files) => files.slice(1)));
    lastTurn.current = turn.catch(() => undefined);
    return turn;
  }

  async function sendFile(file: PickedFile, [password, ...others] = [...passwords.current]): Promise<void> {
    try {
      await importFeed({ file, body: { password } });
    } catch (error) {
      const failure = failureOf(error);
      const cause = failure.fields?.password ? 'locked' : isTransient(failure) ? 'unsent' : 'refused';
      if (cause === 'locked' && others.length > 0) return sendFile(file, others);
      setSetbacks((all) => [...all, { file, cause, message: failure.message }]);
      if (cause !== 'locked') return;
      locked.current.add(file);
      ask((current) => current ?? file);
    }
  }

  function send(files: readonly PickedFile[]): void {
    for (const file of files) {
      dismiss(file);
      void sendInTurn(file, () => sendFile(file));
    }
  }

  // Of two balances for one day the later upload stands, so the newest download goes last.
  const add = (files: PickedFile[]): void => send(files.sort((a, b) => a.lastModified - b.lastModified));

  return {
    sending: queue[0] ? { file: queue[0], progress: progress ?? 0, queued: queue.length - 1 } : null,
    isHovering: useFileDrop(add),
    setbacks,
    asking,
    ask,
    dismiss,
    pick: async () => add(await pickFiles()),
    resend: (file) => send([file]),
    async unlock(file, password) {
      await sendInTurn(file, async () => void (await importFeed({ file, body: { password } })));
      passwords.current.add(password);
      dismiss(file);
      send([...locked.current]);
    },
  };
}
