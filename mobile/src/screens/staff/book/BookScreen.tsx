import { type Book, BOOK_SORTS, type BookClient } from '@shared/contracts/book';
import { formatCount, formatDate } from '@shared/format';
import { splitFundName } from '@shared/fund-name';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useAttention, useBook } from '../../../api/book';
import { FilterChip } from '../../../components/forms';
import {
  Button,
  Card,
  Chip,
  ListRow,
  ListScreen,
  Money,
  Row,
  Screen,
  SearchField,
  Table,
  Text,
} from '../../../components/ui';
import { useMoney } from '../../../hooks/useMoney';
import { useNav } from '../../../routing';
import { useIsWide } from '../../../theme';
import { AdvisorFirstSteps } from '../clients/FirstSteps';
import { ATTENTION_LOOKS } from './attentionKinds';
import { AttentionStrip } from './AttentionStrip';
import { listBookColumns, SORT_TITLES } from './bookColumns';
import { ClientFact, ClientMarks, ClientXirr } from './clientCells';
import { type BookParams, useBookView } from './useBookView';

const TITLE = 'Clients';
const PENDING_POLL_MS = 5000;
const SORT_OPTIONS = BOOK_SORTS.map((value) => ({ value, label: SORT_TITLES[value] }));

const NO_CLIENTS = { icon: Users, title: 'No clients yet', message: 'An admin assigns clients to you.' };
const NO_MATCH = {
  icon: SearchX,
  tone: 'neutral',
  title: 'No client matches',
  message: 'Try fewer words, or let go of the count that is selected above.',
} as const;

function Totals({ book, align }: { book: Book; align: 'flex-start' | 'flex-end' }): ReactElement {
  const totals = { 'Under advice': book.totalValueInr, 'SIP book, a month': book.monthlySipsInr };
  return (
    <Row wrap gap="xl">
      {Object.entries(totals).map(([label, amount]) => (
        <View key={label} style={{ alignItems: align }}>
          <Text variant="caption" color="muted">
            {label}
          </Text>
          <Money short variant="heading" amount={amount} />
        </View>
      ))}
    </Row>
  );
}

function SoughtSchemes({ schemes }: Pick<Book, 'schemes'>): ReactElement {
  const nav = useNav();
  const links = schemes.map(({ schemeCode, name }) => {
    const { shortName, plan } = splitFundName(name);
    const onPress = (): void => nav.go('SchemeHolders', { schemeCode });
    return { schemeCode, title: `Who holds ${shortName}`, plan, onPress };
  });
  return useIsWide() ? (
    <Row wrap style={{ rowGap: 0 }}>
      {links.map(({ schemeCode, title, plan, onPress }) => (
        <Chip key={schemeCode} icon={Users} label={plan ? `${title} (${plan})` : title} onPress={onPress} />
      ))}
    </Row>
  ) : (
    <Card layout="rows">
      {links.map(({ schemeCode, title, plan, onPress }) => (
        <ListRow key={schemeCode} title={title} subtitle={plan} onPress={onPress} />
      ))}
    </Card>
  );
}

/** The advisor's home. */
export function BookScreen(params: BookParams): ReactElement {
  const nav = useNav();
  const money = useMoney();
  const isWide = useIsWide();
  const { query, typed, setTyped, sortBy, filterBy } = useBookView(params);
  const [isPending, setIsPending] = useState(false);
  const clients = useBook({ query }, { keepPrevious: true, pollMs: isPending ? PENDING_POLL_MS : undefined });
  const attention = useAttention().data;
  const book = clients.data;
  if (isPending !== Boolean(book?.items.some(({ xirrPending }) => xirrPending))) setIsPending(!isPending);

  const hasClients = book?.clients !== 0;
  const chosen = query.attention && ATTENTION_LOOKS[query.attention];
  const open = ({ clientId }: BookClient): void =>
    chosen ? chosen.open(nav, clientId) : nav.go('Workspace', { clientId });
  const hasCounts = Object.values(attention?.counts ?? {}).some(Boolean);
  const hint = chosen
    ? `Open a client to see ${chosen.place}.`
    : hasCounts && 'Select a count above to see only those clients.';

  const subtitle = book?.clients
    ? [formatCount(book.clients, 'client'), ...(book.navDate ? [`NAV as of ${formatDate(book.navDate)}`] : [])].join(
        ' · ',
      )
    : undefined;
  const totals = book && hasClients && <Totals book={book} align={isWide ? 'flex-end' : 'flex-start'} />;
  const empty = hasClients ? NO_MATCH : NO_CLIENTS;
  const header = (
    <>
      {!isWide && totals}
      <AdvisorFirstSteps hasClients={hasClients} />
      {attention && <AttentionStrip attention={attention} chosen={query.attention} onChoose={filterBy} />}
      {hasClients && (
        <Row wrap justify="space-between" style={{ rowGap: 4 }}>
          <View style={{ width: isWide ? 420 : '100%' }}>
            <SearchField label="Search by name, email, folio or fund" value={typed} onChange={setTyped} />
          </View>
          {!isWide && (
            <FilterChip
              label="Sort"
              options={SORT_OPTIONS}
              value={query.sort}
              onChange={(sort) => sort && sortBy(sort)}
            />
          )}
          {hint && (isWide || chosen) && (
            <Text variant="caption" color="muted">
              {hint}
            </Text>
          )}
          <Button
            small
            needsNetwork
            variant="secondary"
            label="Publish reviews"
            onPress={() => nav.go('PublishReviews')}
          />
        </Row>
      )}
      {book && book.schemes.length > 0 && <SoughtSchemes schemes={book.schemes} />}
    </>
  );

  return isWide ? (
    <Screen title={TITLE} subtitle={subtitle} right={totals} header={header} width="full" scroll={false}>
      <Table
        key={JSON.stringify(query)}
        label={TITLE}
        query={clients}
        columns={listBookColumns(money)}
        keyOf={({ clientId }) => clientId}
        nameOf={({ name }) => name}
        onOpen={open}
        sort={{ key: query.sort, direction: query.order, onSort: sortBy, marksAll: true }}
        empty={empty}
      />
    </Screen>
  ) : (
    <ListScreen
      title={TITLE}
      subtitle={subtitle}
      header={header}
      query={clients}
      keyOf={({ clientId }) => clientId}
      empty={empty}
      renderItem={(client) => (
        <ListRow
          title={client.name}
          subtitle={
            <>
              <ClientFact client={client} sort={query.sort} />
              <ClientMarks client={client} />
            </>
          }
          value={money.whole(client.currentValueInr)}
          detail={<ClientXirr client={client} prefix="XIRR " />}
          onPress={() => open(client)}
        />
      )}
    />
  );
}
