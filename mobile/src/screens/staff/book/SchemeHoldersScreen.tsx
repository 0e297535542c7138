import type { SchemeHolder } from '@shared/contracts/book';
import { totalOf } from '@shared/decimal';
import { formatUnits, formatWholeRupees } from '@shared/format';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSchemeHolders } from '../../../api/book';
import { Button, type Column, FundName, Screen, SelectionBar, Table, Text, useSelection } from '../../../components/ui';
import { useNav } from '../../../routing';
import { BulkAdviceSheet } from './BulkAdviceSheet';

const keyOf = ({ holdingId }: SchemeHolder): string => holdingId;

const figure = (text: string, color: 'text' | 'accent' = 'text'): ReactElement => (
  <Text variant="label" tabular color={color}>
    {text}
  </Text>
);

const COLUMNS: Column<SchemeHolder>[] = [
  {
    title: 'Client and holder',
    width: 170,
    grow: 1,
    cell: ({ clientName, holderName }) => (
      <View>
        <Text variant="label" weight="semibold">
          {clientName}
        </Text>
        {holderName !== clientName && (
          <Text variant="caption" color="muted">
            {holderName}
          </Text>
        )}
      </View>
    ),
  },
  { title: 'Value', width: 120, align: 'right', cell: (it) => figure(formatWholeRupees(it.currentValueInr)) },
  { title: 'Units', width: 120, align: 'right', cell: (it) => figure(formatUnits(it.units)) },
  {
    title: 'Free units',
    width: 120,
    align: 'right',
    cell: ({ units, freeUnits }) => figure(formatUnits(freeUnits), freeUnits === units ? 'text' : 'accent'),
  },
  { title: 'Folio', width: 130, align: 'right', cell: ({ folio }) => folio },
];

/** Who among the advisor's clients holds a scheme. Those who are ticked can be sent the same advice. */
export function SchemeHoldersScreen({ schemeCode }: { schemeCode: string }): ReactElement {
  const nav = useNav();
  const query = useSchemeHolders({ params: { schemeCode }, query: { limit: 200 } });
  const selection = useSelection(query.data?.items ?? [], keyOf);
  const [advised, setAdvised] = useState<SchemeHolder[]>();
  const valueInr = totalOf(selection.items.map(({ currentValueInr }) => currentValueInr));
  const hint = `Tick holders to send them the same advice.${query.hasMore ? ' More load as you scroll.' : ''}`;

  return (
    <Screen title="Who holds it" width="wide" scroll={false}>
      {query.data && (
        <FundName variant="heading" name={query.data.schemeName} note={query.data.items.length > 0 ? hint : null} />
      )}
      <Table
        label="Holders"
        query={query}
        columns={COLUMNS}
        keyOf={keyOf}
        nameOf={({ clientName, holderName, folio }) =>
          [...new Set([clientName, holderName, folio])].filter(Boolean).join(', ')
        }
        selection={selection}
        onOpen={({ clientId, holdingId }) => nav.go('Fund', { clientId, id: holdingId })}
        empty={{ icon: Users, title: 'None of your clients holds it', message: 'Go back and choose another fund.' }}
      />
      <SelectionBar
        count={selection.items.length}
        detail={formatWholeRupees(valueInr)}
        onClear={() => selection.select([])}
      >
        <Button small needsNetwork icon={Lightbulb} label="Advise" onPress={() => setAdvised(selection.items)} />
      </SelectionBar>
      {advised && (
        <BulkAdviceSheet
          holders={advised}
          onSent={(skipped) => selection.select(advised.filter(({ holdingId }) => skipped.includes(holdingId)))}
          onClose={() => setAdvised(undefined)}
        />
      )}
    </Screen>
  );
}
