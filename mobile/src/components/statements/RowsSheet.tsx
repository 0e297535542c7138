import type { PreviewRow } from '@shared/contracts/statements';
import { formatCount, formatDate } from '@shared/format';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useMoney } from '../../hooks/useMoney';
import { Button, Divided, ListRow, Segmented, Sheet, Text } from '../ui';
import { FirstFew } from '../uploads/FirstFew';

const STATUS_LABELS = { new: 'New', duplicate: 'Already there', skipped: 'Skipped', problem: 'Unread' } as const;
const STATUSES = Object.keys(STATUS_LABELS) as PreviewRow['status'][];

interface RowsSheetProps {
  title: string;
  rows: readonly PreviewRow[];
  /** The file is long, and not all its rows are here. */
  isPartial?: boolean;
  isBusy?: boolean;
  separateRows?: readonly number[];
  /** Staff say that a row is, or is not, another trade than the one that it matched. */
  onSeparate?: (row: number, isSeparate: boolean) => Promise<void>;
  onClose: () => void;
}

/** A statement's rows, by what becomes of them. */
export function RowsSheet({
  title,
  rows,
  isPartial,
  isBusy,
  separateRows = [],
  onSeparate,
  onClose,
}: RowsSheetProps): ReactElement {
  const money = useMoney();
  const withStatus = (status: PreviewRow['status']): PreviewRow[] => rows.filter((row) => row.status === status);
  const options = STATUSES.map((value) => ({
    value,
    label: STATUS_LABELS[value],
    count: withStatus(value).length,
  })).filter(({ count }) => count > 0);
  const [picked, setStatus] = useState<PreviewRow['status']>();
  const status = (options.find(({ value }) => value === picked) ?? options[0])?.value ?? 'new';
  const [only, another] = options;
  const header =
    only && !another ? (
      <Text color="muted">{`${only.label}: ${formatCount(only.count, 'row')}`}</Text>
    ) : (
      <Segmented label="Rows" options={options} value={status} onChange={setStatus} />
    );

  return (
    <Sheet tall title={title} onClose={onClose} header={header}>
      {isPartial && <Text color="muted">The file is long, so these are its first rows and those with notes.</Text>}
      <FirstFew key={status} items={withStatus(status)} first={50}>
        {(shown) => (
          <View>
            <Divided>
              {shown.map(({ row, date, wording, units, amountInr, note, canSeparate }) => (
                <View key={row}>
                  {' '}
                  <ListRow
                    title={wording || 'No wording'}
                    subtitle={[`Row ${row}`, date && formatDate(date), note].filter(Boolean).join(' · ')}
                    value={amountInr && money.rupees(amountInr)}
                    detail={units && `${money.units(units).replace('-', '−')} units`}
                  />
                  {(canSeparate || separateRows.includes(row)) && onSeparate && (
                    <Button
                      small
                      needsNetwork
                      variant="link"
                      disabled={isBusy}
                      label={separateRows.includes(row) ? 'It is the same trade' : 'It is another trade'}
                      onPress={() => onSeparate(row, !separateRows.includes(row))}
                    />
                  )}
                </View>
              ))}
            </Divided>
          </View>
        )}
      </FirstFew>
    </Sheet>
  );
}
