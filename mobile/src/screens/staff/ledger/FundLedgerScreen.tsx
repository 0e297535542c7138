import type { Holding } from '@shared/contracts/holdings';
import { formatDate, formatNav, groupDigits } from '@shared/format';
import ChartLine from 'lucide-react-native/icons/chart-line';
import List from 'lucide-react-native/icons/list';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Receipt from 'lucide-react-native/icons/receipt-indian-rupee';
import type { ReactElement } from 'react';
import { useHolderChoice } from '../../../api/holders';
import { useHolding } from '../../../api/holdings';
import { useFundTransactions } from '../../../api/portfolio';
import { HoldingValue } from '../../../components/holdings/HoldingValue';
import { TransactionRow } from '../../../components/portfolio/TransactionRow';
import { Button, Chip, ListScreen, Row, Touchable } from '../../../components/ui';
import { useMoney } from '../../../hooks/useMoney';
import { useNav } from '../../../routing';

export function FundLedgerScreen({ clientId, id }: { clientId: string; id: string }): ReactElement {
  const nav = useNav();
  const { data: holding, error } = useHolding({ params: { id } });
  const transactions = useFundTransactions({ params: { id } });
  const isShown = holding && error?.status !== 404;
  const add = (): void => nav.go('NewLedgerEvent', { clientId, holdingId: id });

  return (
    <ListScreen
      title="Fund"
      query={transactions}
      header={isShown && <FundSummary holding={holding} />}
      footer={isShown && <Button needsNetwork icon={Plus} label="Add transaction" onPress={add} />}
      sections={(items) => [
        { title: `Transactions · ${groupDigits(transactions.data?.total ?? 0)}`, detail: 'Newest first', items },
      ]}
      renderItem={(transaction) =>
        transaction.implied ? (
          <TransactionRow transaction={transaction} />
        ) : (
          <Touchable
            accessibilityHint="Opens it for editing"
            onPress={() => nav.go('EditLedgerEvent', { clientId, id: transaction.id })}
          >
            <TransactionRow transaction={transaction} />
          </Touchable>
        )
      }
      empty={{ icon: Receipt, title: 'No transactions yet', message: 'Add the first purchase, or an opening balance.' }}
    />
  );
}

function FundSummary({ holding }: { holding: Holding }): ReactElement {
  const { id, clientId, schemeCode, meta, fund } = holding;
  const nav = useNav();
  const money = useMoney();
  const holderName = useHolderChoice(clientId).nameOf(holding.holderId);
  const identity = [
    holderName,
    schemeCode ? `Scheme ${schemeCode}` : 'No scheme code',
    meta.folio && `Folio ${meta.folio}`,
  ];
  const position =
    fund?.nav &&
    fund.navDate &&
    `${money.units(fund.units)} units at ${formatNav(fund.nav)} on ${formatDate(fund.navDate)}`;

  return (
    <>
      <HoldingValue holding={holding} subtitle={identity.filter(Boolean).join(' · ')} note={position || undefined} />
      <Row wrap style={{ rowGap: 0 }}>
        <Chip
          icon={ChartLine}
          iconColor="accent"
          label="Performance"
          onPress={() => nav.go('Fund', { clientId, id })}
        />
        {!schemeCode && (
          <Chip
            icon={List}
            iconColor="accent"
            label="NAV points"
            onPress={() => nav.go('NavPoints', { clientId, id })}
          />
        )}
        <Chip
          icon={Pencil}
          iconColor="accent"
          label="Edit fund"
          onPress={() => nav.go('EditHolding', { clientId, id })}
        />
      </Row>
    </>
  );
}
