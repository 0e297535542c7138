import type { ReactElement } from 'react';
import { Button, Row } from '../ui';

interface MoveButtonsProps<Status> {
  moves: readonly { to: Status; label: string }[];
  /** The status that the amber button leads to. */
  forward: readonly Status[];
  onMove: (to: Status) => Promise<unknown>;
}

/** The moves that are open on a record, with the one that carries it forward last and in amber. */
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
