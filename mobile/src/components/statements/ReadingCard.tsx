import {
  MEANING_NAMES,
  type ReadingSettlements,
  type StatementInvestor,
  type StatementReading,
} from '@shared/contracts/statement-reading';
import { formatCount } from '@shared/format';
import type { ReactElement } from 'react';
import { Card, Divided, ListRow, Pill } from '../ui';

export type ReadingSheet =
  | { name: 'sheet' | 'columns' | 'dates' | 'holder' | 'folios' }
  | { name: 'wording' | 'investor' | 'newHolder'; key: string }
  | { name: 'correction'; row: number };

export const DATE_ORDERS = { day: 'Day first', month: 'Month first' };
export const DATE_EXAMPLES = { day: '03/04/2025 is 3 April', month: '03/04/2025 is 4 March' };
export const FOLIO_CHOICES = { skip: 'Leave their rows out', import: 'Import them for this client too' };

const DATE_REASONS = {
  default: 'as is usual in India',
  file: 'as the file’s other dates show',
  navs: 'as the stored NAVs show',
  remembered: 'as you chose before',
  chosen: 'as you chose',
};

interface Line {
  sheet: ReadingSheet;
  title: string;
  /** Null until staff have said. */
  answer: string | null;
  detail?: string;
}

function answerFor({ holderId, matchedBy }: StatementInvestor, { holders }: StatementReading): string | null {
  if (!matchedBy) return null;
  return holderId ? `Imported for ${holders.find(({ id }) => id === holderId)?.name}` : 'Left out';
}

function linesOf(reading: StatementReading, said: ReadingSettlements, open: ReadonlySet<string | null>): Line[] {
  const { sheets, header, columns, dates, investors, holders, wordings } = reading;
  const used = `${new Set(Object.values(columns)).size} of ${formatCount(header.length, 'column')} used`;
  const lines: (Line | false | null | undefined)[] = [
    sheets.length > 0 && {
      sheet: { name: 'sheet' },
      title: 'Table',
      answer: open.has('sheet') ? null : (said.sheet ?? null),
      detail: `The file has ${sheets.length}`,
    },
    !open.has('sheet') && { sheet: { name: 'columns' }, title: 'Columns', answer: open.has('columns') ? null : used },
    dates && {
      sheet: { name: 'dates' },
      title: 'Dates',
      answer: `${DATE_ORDERS[dates.order]}, ${DATE_REASONS[dates.decidedBy]}`,
      detail: DATE_EXAMPLES[dates.order],
    },
    investors.length === 0 &&
      holders.length > 1 && {
        sheet: { name: 'holder' },
        title: 'Holder',
        answer: holders.find(({ id }) => id === said.holderId)?.name ?? 'By folio, or else the client',
        detail: 'The file names nobody',
      },
    ...investors.map((it): Line => ({
      sheet: { name: 'investor', key: it.key },
      title: it.name,
      answer: answerFor(it, reading),
      detail: `Investor from row ${it.row}`,
    })),
    (open.has('folio') || said.sharedFolios) && {
      sheet: { name: 'folios' },
      title: 'Another client’s folios',
      answer: said.sharedFolios ? FOLIO_CHOICES[said.sharedFolios] : null,
    },
    ...wordings.map(({ key, text, row, rows, meaning }): Line => ({
      sheet: { name: 'wording', key },
      title: text ? `“${text}”` : 'No wording',
      answer: meaning && MEANING_NAMES[meaning],
      detail: rows === 1 ? `Row ${row}` : `${formatCount(rows, 'row')} from row ${row}`,
    })),
    ...Object.entries(said.rows ?? {}).map(([row, { meaning }]): Line => ({
      sheet: { name: 'correction', row: Number(row) },
      title: `Row ${row}`,
      answer: meaning === 'skip' ? 'Skipped' : 'Corrected',
    })),
  ];
  return lines.flatMap((line) => line || []);
}

interface ReadingCardProps {
  reading: StatementReading;
  settlements: ReadingSettlements;
  /** The kinds of problem that the statement still has. */
  open: ReadonlySet<string | null>;
  isBusy: boolean;
  onOpen: (sheet: ReadingSheet) => void;
}

/** Each thing that was decided in reading the file, or that waits for staff. A tap changes it. */
export function ReadingCard({ reading, settlements, open, isBusy, onOpen }: ReadingCardProps): ReactElement {
  return (
    <Card style={{ paddingVertical: 0 }}>
      <Divided>
        {linesOf(reading, settlements, open).map(({ sheet, title, answer, detail }) => (
          <ListRow
            key={JSON.stringify(sheet)}
            needsNetwork
            disabled={isBusy}
            title={title}
            subtitle={[answer, detail].filter(Boolean).join(' · ')}
            value={answer === null ? <Pill tone="accent" label="To settle" /> : undefined}
            onPress={() => onOpen(sheet)}
          />
        ))}
      </Divided>
    </Card>
  );
}
