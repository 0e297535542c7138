import { type clientAssignment, MOST_CLIENTS_AT_ONCE, type Newcomer } from '@shared/contracts/moving-in';
import { useState } from 'react';
import type { z } from 'zod';
import { useCreateClients } from '../../../api/moving-in';
import { type Choices, isTicked, type MovePlan, planMove } from '../../../components/moving-in/plan';
import { type BatchProgress, useBatches } from '../../../hooks/useBatches';

export interface Move {
  plan: MovePlan;
  /** How many have no account yet. */
  left: number;
  hasWork: boolean;
  progress: BatchProgress | null;
  isTicked: (newcomer: Newcomer) => boolean;
  toggle: (newcomer: Newcomer) => void;
  edit: (edited: Newcomer) => void;
  /** Joins each email's people under this head, or parts them where there is none. */
  join: (heads: Choices['heads']) => void;
  /** Gives how many people now have a place in an account. */
  create: (assignment: z.output<typeof clientAssignment>) => Promise<number>;
}

/** What an admin has decided about some newcomers. Nothing is stored until `create`. */
export function useMove(newcomers: readonly Newcomer[], firstTicks: Choices['ticks']): Move {
  const createClients = useCreateClients();
  const [sendAll, progress] = useBatches();
  const [choices, setChoices] = useState<Choices>({ ticks: firstTicks, heads: {} });
  const [edits, setEdits] = useState<Record<string, Newcomer>>({});
  const [createdKeys, setCreatedKeys] = useState<ReadonlySet<string>>(new Set());
  const people = newcomers
    .filter(({ key }) => !createdKeys.has(key))
    // A later file may have brought them more folios.
    .map((newcomer) => ({ ...newcomer, ...edits[newcomer.key], folioIds: newcomer.folioIds }));
  const plan = planMove(people, choices);

  return {
    plan,
    progress,
    left: people.length,
    hasWork: people.some(({ key, email }) => key in edits || choices.heads[email ?? ''] !== undefined),
    isTicked: (newcomer) => isTicked(newcomer, choices),
    toggle: (newcomer) =>
      setChoices({ ...choices, ticks: { ...choices.ticks, [newcomer.key]: !isTicked(newcomer, choices) } }),
    edit: (edited) => setEdits({ ...edits, [edited.key]: edited }),
    join: (heads) => setChoices({ ...choices, heads: { ...choices.heads, ...heads } }),
    async create(assignment) {
      await sendAll(plan.accounts, MOST_CLIENTS_AT_ONCE, async (accounts) => {
        await createClients({ body: { ...assignment, clients: accounts.map(({ client }) => client) } });
        setCreatedKeys((earlier) => new Set([...earlier, ...accounts.flatMap(({ keys }) => keys)]));
      });
      return plan.accounts.flatMap(({ keys }) => keys).length;
    },
  };
}
