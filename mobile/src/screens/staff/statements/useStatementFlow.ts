import { useIsFocused } from '@react-navigation/native';
import type { FundSettlement, Settlements, StatementPreview } from '@shared/contracts/statements';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSendStatement } from '../../../api/statements';
import { type PickedFile, pickFile } from '../../../components/forms';
import type { Refusal } from '../../../components/uploads/UploadState';
import { useAsyncPress } from '../../../hooks/useAsyncPress';
import { failureOf, refusalOf } from '../../../lib/errors';

const NO_SETTLEMENTS: Settlements = { funds: {}, transfers: {} };

export interface Review {
  file: PickedFile;
  password: string | undefined;
  settlements: Settlements;
  preview: StatementPreview;
  /** The funds that had a problem at first. They stay on top, so that nothing moves as they are settled. */
  attentionKeys: ReadonlySet<string | null>;
}

type Sent = Pick<Review, 'file' | 'password' | 'settlements'>;

export interface StatementFlow {
  review: Review | null;
  refusal: Refusal | null;
  /** A file that waits for its password. */
  lockedFile: PickedFile | null;
  /** What the last commit stored. */
  imported: StatementPreview | null;
  progress: number | null;
  /** Staff have settled something that leaving would lose. */
  hasWork: boolean;
  pick: () => Promise<void>;
  unlock: (password: string) => Promise<void>;
  closeLocked: () => void;
  settle: (change: Partial<Settlements>) => Promise<void>;
  settleFund: (key: string, change: FundSettlement) => Promise<void>;
  settleTransfer: (row: number, cost: Settlements['transfers'][string] | undefined) => Promise<void>;
  commit: () => Promise<void>;
  reset: () => void;
}

/** Pick, preview, settle and commit. The server keeps nothing between steps, so each one sends the file again. */
export function useStatementFlow(clientId: string): StatementFlow {
  const [sendStatement, progress] = useSendStatement();
  const [review, setReview] = useState<Review | null>(null);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const [imported, setImported] = useState<StatementPreview | null>(null);
  const [lockedFile, setLockedFile] = useState<PickedFile | null>(null);

  const send = ({ file, password, settlements }: Sent, commit?: 'true'): Promise<StatementPreview> =>
    sendStatement({
      file,
      query: { clientId, commit },
      body: { settlements: JSON.stringify(settlements), ...(password && { password }) },
    });

  function reset(): void {
    for (const clear of [setReview, setRefusal, setImported]) clear(null);
  }

  async function startReview(file: PickedFile, password?: string): Promise<void> {
    // The same file again keeps the choices made by fund, but not those by row, since row numbers may have moved.
    const funds = review?.file.name === file.name ? review.settlements.funds : {};
    const sent = { file, password, settlements: { ...NO_SETTLEMENTS, funds } };
    const preview = await send(sent);
    setImported(null);
    setReview({ ...sent, preview, attentionKeys: new Set(preview.problems.map(({ fundKey }) => fundKey)) });
  }

  const [open] = useAsyncPress(async (file: PickedFile) => {
    setRefusal(null);
    try {
      await startReview(file);
    } catch (error) {
      const { message, fields } = refusalOf(error);
      if (fields?.password) setLockedFile(file);
      else setRefusal({ fileName: file.name, message });
    }
  });

  async function settle(change: (settlements: Settlements) => Partial<Settlements>): Promise<void> {
    if (!review) return;
    const settlements = { ...review.settlements, ...change(review.settlements) };
    const preview = await send({ ...review, settlements });
    setReview((current) => (current?.file === review.file ? { ...current, settlements, preview } : current));
  }

  // Staff leave to settle a problem elsewhere, as by uploading NAVs, and come back to the preview.
  const isFocused = useIsFocused();
  const [previewAgain] = useAsyncPress(() => settle(() => ({})));
  const onReturn = useEffectEvent(() => void (review?.preview.problems.length && previewAgain()));
  useEffect(() => {
    if (isFocused) onReturn();
  }, [isFocused]);

  return {
    ...{ review, refusal, lockedFile, imported, progress, reset },
    hasWork: review !== null && JSON.stringify(review.settlements) !== JSON.stringify(NO_SETTLEMENTS),
    unlock: async (password) => void (lockedFile && (await startReview(lockedFile, password))),
    closeLocked: () => setLockedFile(null),
    settle: (change) => settle(() => change),
    async pick() {
      const file = await pickFile();
      if (file) open(file);
    },
    settleFund: (key, change) => settle(({ funds }) => ({ funds: { ...funds, [key]: { ...funds[key], ...change } } })),
    settleTransfer: (row, cost) =>
      settle(({ transfers: { [row]: _earlier, ...others } }) => ({
        transfers: { ...others, ...(cost && { [row]: cost }) },
      })),
    async commit() {
      if (!review) return;
      try {
        const stored = await send(review, 'true');
        reset();
        setImported(stored);
      } catch (error) {
        // The client's records changed since the preview, so it is shown afresh.
        if (failureOf(error).status === 422) await settle(() => ({}));
        throw error;
      }
    },
  };
}
