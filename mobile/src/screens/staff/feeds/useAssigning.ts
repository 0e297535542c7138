import type { FeedOutcome, WaitingInvestor } from '@shared/contracts/feeds';
import { formatCount } from '@shared/format';
import { toNameCase } from '@shared/names';
import { useState } from 'react';
import { useAssignFolios, useIgnoreFolios } from '../../../api/feeds';
import { describeOutcome, type Owner } from '../../../components/feeds/wording';
import { confirm, type Selection, toast, useSelection } from '../../../components/ui';
import { type BatchProgress, useBatches } from '../../../hooks/useBatches';

const ASSIGNED_AT_ONCE = 50;

export interface Assigning {
  selection: Selection<WaitingInvestor>;
  progress: BatchProgress | null;
  ownerOf: (investor: WaitingInvestor) => Owner | null;
  choose: (investor: WaitingInvestor, owner: Owner) => void;
  /** Those whose owner is a strong match or staff's own choice. Only they are assigned in bulk. */
  sureOf: (investors: readonly WaitingInvestor[]) => WaitingInvestor[];
  assign: (investors: readonly WaitingInvestor[]) => Promise<void>;
  ignore: (investors: readonly WaitingInvestor[]) => Promise<void>;
}

const folioIdsOf = ({ folios }: WaitingInvestor): string[] => folios.map(({ id }) => id);

export function useAssigning(investors: readonly WaitingInvestor[]): Assigning {
  const assignFolios = useAssignFolios();
  const ignoreFolios = useIgnoreFolios();
  const selection = useSelection(investors, ({ key }) => key);
  const [sendAll, progress] = useBatches();
  const [chosen, setChosen] = useState<Record<string, Owner>>({});
  const ownerOf = ({ key, suggestion }: WaitingInvestor): Owner | null => chosen[key] ?? suggestion;

  async function assign(assigned: readonly WaitingInvestor[]): Promise<void> {
    const assignments = assigned.flatMap((investor) => {
      const { clientId, holderId } = ownerOf(investor) ?? {};
      const holder = holderId ? { holderId } : { newHolderName: toNameCase(investor.name) };
      return clientId ? { clientId, ...holder, folioIds: folioIdsOf(investor) } : [];
    });
    const total: FeedOutcome = { added: 0, duplicates: 0, waiting: 0 };
    await sendAll(assignments, ASSIGNED_AT_ONCE, async (batch) => {
      const outcome = await assignFolios({ body: { assignments: batch } });
      for (const count of ['added', 'duplicates', 'waiting'] as const) total[count] += outcome[count];
    });
    toast(describeOutcome(total));
  }

  async function ignore(ignored: readonly WaitingInvestor[]): Promise<void> {
    const title = `Ignore ${ignored.length === 1 ? ignored[0]?.name : formatCount(ignored.length, 'investor')}?`;
    const message = 'Their folios are set aside, in later files too. You can bring them back under Ignored folios.';
    if (await confirm({ title, message, action: 'Ignore' })) {
      await ignoreFolios({ body: { folioIds: ignored.flatMap(folioIdsOf) } });
    }
  }

  return {
    selection,
    progress,
    ownerOf,
    assign,
    ignore,
    choose: ({ key }, owner) => setChosen((earlier) => ({ ...earlier, [key]: owner })),
    sureOf: (among) => among.filter((investor) => ownerOf(investor)?.isStrong),
  };
}
