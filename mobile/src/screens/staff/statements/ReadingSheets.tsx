import type { RowCorrection } from '@shared/contracts/statement-reading';
import type { Settlements } from '@shared/contracts/statements';
import type { ReactElement } from 'react';
import { type Option, optionsOf, PickerSheet } from '../../../components/forms';
import { ColumnsSheet } from '../../../components/statements/ColumnsSheet';
import { CorrectionSheet } from '../../../components/statements/CorrectionSheet';
import { STATUS_OPTIONS, WORDING_OPTIONS } from '../../../components/statements/meanings';
import {
  DATE_EXAMPLES,
  DATE_ORDERS,
  FOLIO_CHOICES,
  type ReadingSheet,
} from '../../../components/statements/ReadingCard';
import { NewHolderSheet } from '../holders/HolderSheets';
import type { Review } from './useStatementFlow';

const NEW_HOLDER = { value: 'new', label: 'A new family member', detail: 'Add them, and import their rows.' };
const LEFT_OUT = { value: '', label: 'Somebody else', detail: 'Leave their rows out.' };
/** Another table's rows have the same numbers. */
const NOTHING_BY_ROW = { rows: undefined, transfers: {}, separateRows: undefined };
const DATE_OPTIONS = optionsOf(DATE_ORDERS).map((option) => ({ ...option, detail: DATE_EXAMPLES[option.value] }));

interface ReadingSheetsProps {
  sheet: ReadingSheet;
  review: Review;
  /** For a form, which shows a failure itself. */
  onSave: (change: Partial<Settlements>) => Promise<void>;
  /** For a picker, which has closed by then. */
  onPick: (change: Partial<Settlements>) => void;
  onOpen: (sheet: ReadingSheet) => void;
  onClose: () => void;
}

/** The sheet in which staff say how one thing in the file is to be read. */
export function ReadingSheets({
  sheet,
  review,
  onSave,
  onPick,
  onOpen,
  onClose,
}: ReadingSheetsProps): ReactElement | null {
  const { settlements: said, preview } = review;
  const { reading } = preview;
  if (!reading) return null;

  function picker<T extends string>(
    title: string,
    options: Option<T>[],
    value: T | null | undefined,
    changeFor: (value: T) => Partial<Settlements>,
  ): ReactElement {
    return <PickerSheet {...{ title, options, value, onClose }} onPick={(option) => onPick(changeFor(option.value))} />;
  }

  switch (sheet.name) {
    case 'sheet': {
      const options = reading.sheets.map((name) => ({ value: name, label: name }));
      return picker('Table to import', options, said.sheet, (name) => ({ ...NOTHING_BY_ROW, sheet: name }));
    }
    case 'columns':
      return (
        <ColumnsSheet
          {...{ reading, onClose }}
          onSave={(columns) => onSave({ columns: { ...said.columns, [reading.layoutKey]: columns } })}
        />
      );
    case 'dates':
      return picker('Dates in this file', DATE_OPTIONS, reading.dates?.order, (dateOrder) => ({ dateOrder }));
    case 'folios':
      return picker('Another client’s folios', optionsOf(FOLIO_CHOICES), said.sharedFolios, (sharedFolios) => ({
        sharedFolios,
      }));
    case 'holder': {
      const options = reading.holders.map(({ id, name }) => ({ value: id, label: name }));
      return picker('Whose file is it?', options, said.holderId, (holderId) => ({ holderId }));
    }
    case 'investor':
    case 'newHolder': {
      const investor = reading.investors.find(({ key }) => key === sheet.key);
      const answer = (holderId: string | null): void =>
        onPick({ investors: { ...said.investors, [sheet.key]: { holderId } } });
      if (sheet.name === 'newHolder') {
        return (
          <NewHolderSheet clientId={reading.holders[0]!.id} name={investor?.name} onAdded={answer} onClose={onClose} />
        );
      }
      const holders = reading.holders.map(({ id, name }) => ({ value: id, label: name, detail: 'Import their rows.' }));
      return (
        <PickerSheet
          title={`Who is ${investor?.name}?`}
          options={[...holders, NEW_HOLDER, LEFT_OUT]}
          value={investor?.matchedBy && (investor.holderId ?? '')}
          onPick={({ value }) =>
            value === NEW_HOLDER.value ? onOpen({ ...sheet, name: 'newHolder' }) : answer(value || null)
          }
          onClose={onClose}
        />
      );
    }
    case 'wording': {
      const wording = reading.wordings.find(({ key }) => key === sheet.key);
      const title = wording?.text ? `What does “${wording.text}” mean?` : 'What are the rows with no wording?';
      return picker(title, wording?.isStatus ? STATUS_OPTIONS : WORDING_OPTIONS, wording?.meaning, (meaning) => ({
        wordings: { ...said.wordings, [sheet.key]: meaning },
      }));
    }
    case 'correction': {
      const { [sheet.row]: entered, ...others } = said.rows ?? {};
      const cells = reading.unreadRows.find(({ row }) => row === sheet.row)?.cells ?? {};
      const save = (correction?: RowCorrection): Promise<void> =>
        onSave({ rows: { ...others, ...(correction && { [sheet.row]: correction }) } });
      return <CorrectionSheet row={sheet.row} {...{ cells, entered, onClose }} onSave={save} />;
    }
  }
}
