import type { StatementProblem } from '@shared/contracts/statements';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { Notice, Stack } from '../ui';
import { FirstFew } from './FirstFew';

interface ProblemListProps {
  problems: readonly StatementProblem[];
  /** The controls that settle a problem, to go under it. */
  remedyFor?: (problem: StatementProblem) => ReactNode;
}

export function ProblemList({ problems, remedyFor }: ProblemListProps): ReactElement {
  return (
    <FirstFew items={problems} first={5}>
      {(shown) =>
        shown.map((problem) => (
          <Stack key={`${problem.row} ${problem.message}`} gap="xs">
            <Notice tone={problem.settleWith ? 'accent' : 'loss'} icon={CircleAlert}>
              {`Row ${problem.row}: ${problem.message}`}
            </Notice>
            {remedyFor?.(problem)}
          </Stack>
        ))
      }
    </FirstFew>
  );
}
