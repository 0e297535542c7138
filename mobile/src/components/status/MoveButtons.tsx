import type { ReactElement } from 'react';
import { Button, Row } from '../ui';

interface MoveButtonsProps<Status> {
  moves: readonly { to: Status; label: string }[];
  /** The statuses that get the primary button. */
  forward: readonly Status[];
  onMove: (to: Status) => Promise<unknown>;
}

/** A button for each allowed status move. The forward move comes last, as the primary button. */
export function MoveButtons<Status extends string>({ moves, forward, onMove }: MoveButtonsProps<Status>): ReactElement {
  const rank = (status: Status): number => Number(forward.includes(status));
  return (
    <Row>
      {[...moves]
        .sort((a, b) => rank(a.to) - rank(b.to))
        .map(({ to, label }) => (
          <Button
            key={to}
            grow
            needsNetwork
            variant={rank(to) ? 'primary' : 'secondary'}
            label={label}
            onPress={() => onMove(to)}
          />
        ))}
    </Row>
  );
}
