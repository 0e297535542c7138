import { dateUpToToday } from '@shared/contracts/fields';
import { financialYearOf, type IsoDate, today } from '@shared/dates';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { DateField, FieldFrame, useContractForm } from '../forms';
import { FormScope } from '../forms/useContractForm';
import { Button, Chip, Row, Sheet, Stack } from '../ui';

/** A period, with both days in it. */
export interface Dates {
  first: IsoDate;
  last: IsoDate;
}

const datesFields = z
  .object({ first: dateUpToToday, last: dateUpToToday })
  .refine(({ first, last }) => first <= last, { path: ['first'], message: 'This cannot be after the last day.' });

const RECENT_YEARS = 3;

/** The financial years from this one back to the one that holds `earliest`. This one ends today. */
function listFinancialYears(earliest: IsoDate): (Dates & { name: string })[] {
  const [oldest, latest] = [earliest, today()].map((date) => parseInt(financialYearOf(date))) as [number, number];
  return Array.from({ length: latest - oldest + 1 }, (_, back) => {
    const first = `${latest - back}-04-01`;
    return { name: financialYearOf(first), first, last: back === 0 ? today() : `${latest - back + 1}-03-31` };
  });
}

interface DatesSheetProps {
  dates: Dates;
  /** The first transaction. No financial year before it is offered. */
  earliest: IsoDate;
  onChoose: (dates: Dates) => void;
  onClose: () => void;
}

/** A financial year, or any two days. */
export function DatesSheet({ dates, earliest, onChoose, onClose }: DatesSheetProps): ReactElement {
  const [opened] = useState(dates);
  const form = useContractForm(datesFields, opened);
  const { first, last } = useWatch({ control: form.control });
  const years = listFinancialYears(earliest);
  const chosenAt = years.findIndex((year) => year.first === first && year.last === last);
  const [showsAll, setShowsAll] = useState(years.length <= RECENT_YEARS + 1 || chosenAt >= RECENT_YEARS);

  const submit = form.handleSubmit((chosen) => {
    onClose();
    onChoose(chosen);
  });

  function pickYear(year: Dates): void {
    form.setValue('first', year.first);
    form.setValue('last', year.last);
    form.clearErrors();
  }

  return (
    <Sheet title="Choose dates" onClose={onClose} footer={<Button label="Show" onPress={() => void submit()} />}>
      <FormScope value={{ submit: () => void submit(), shownFields: new Set() }}>
        <FieldFrame label="Financial year">
          <Row wrap style={CHIPS}>
            {(showsAll ? years : years.slice(0, RECENT_YEARS)).map((year, at) => (
              <Chip
                key={year.name}
                repeatable
                label={year.name}
                selected={at === chosenAt}
                onPress={() => pickYear(year)}
              />
            ))}
            {!showsAll && <Chip label="Earlier" icon={ChevronDown} onPress={() => setShowsAll(true)} />}
          </Row>
        </FieldFrame>
        <Row wrap align="flex-start">
          <Stack style={HALF}>
            <DateField form={form} name="first" label="From" max={today()} />
          </Stack>
          <Stack style={HALF}>
            <DateField form={form} name="last" label="To" max={today()} />
          </Stack>
        </Row>
      </FormScope>
    </Sheet>
  );
}

const CHIPS = { rowGap: 0, columnGap: 6 };
const HALF = { flexGrow: 1, flexShrink: 1, flexBasis: 160 };
