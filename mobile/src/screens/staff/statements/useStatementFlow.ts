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
  settlements: Settlements;
  preview: StatementPreview;
  /** The funds that had a problem at first. They stay on top, so that nothing moves as they are settled. */
  attentionKeys: ReadonlySet<string | null>;
}

export interface StatementFlow {
  review: Review | null;
  refusal: Refusal | null;
  /** What the last commit stored. */
  imported: StatementPreview | null;
  progress: number | null;
  /** Staff have settled something that leaving would lose. */
  hasWork: boolean;
  pick: () => Promise<void>;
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

  const send = (file: PickedFile, settlements: Settlements, commit?: 'true'): Promise<StatementPreview> =>
    sendStatement({ file, query: { clientId, commit }, body: { settlements: JSON.stringify(settlements) } });

  function reset(): void {
    for (const clear of [setReview, setRefusal, setImported]) clear(null);
  }

  const [open] = useAsyncPress(async (file: PickedFile) => {
    // A corrected file keeps the choices made by fund, but not those by row, since row numbers may have moved.
    const settlements = {
      ...NO_SETTLEMENTS,
      ...(review?.file.name === file.name && { funds: review.settlements.funds }),
    };
    setRefusal(null);
    try {
      const preview = await send(file, settlements);
      setImported(null);
      setReview({ file, settlements, preview, attentionKeys: new Set(preview.problems.map(({ fundKey }) => fundKey)) });
    } catch (error) {
      const failure = refusalOf(error);
      setRefusal({ fileName: file.name, message: failure.message });
    }
  });

  async function settle(change: (settlements: Settlements) => Partial<Settlements>): Promise<void> {
    if (!review) return;
    const settlements = { ...review.settlements, ...change(review.settlements) };
    const preview = await send(review.file, settlements);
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
    ...{ review, refusal, imported, progress, reset },
    hasWork: Object.keys({ ...review?.settlements.funds, ...review?.settlements.transfers }).length > 0,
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
        const stored = await send(review.file, review.settlements, 'true');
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
