import { dateUpToToday } from '@shared/contracts/fields';
import type { PortfolioPerformance } from '@shared/contracts/portfolio';
import { today } from '@shared/dates';
import { formatDate } from '@shared/format';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { type ReactElement, useState } from 'react';
import { skip } from '../../../api/core';
import { STATEMENT_RANGE, usePerformance } from '../../../api/portfolio';
import { FieldFrame, MomentInput } from '../../../components/forms';
import { HolderChips } from '../../../components/holders/HolderSwitch';
import { MetricGrid } from '../../../components/portfolio/MetricGrid';
import { buildCostMetrics, currentValue } from '../../../components/portfolio/metrics/holding';
import { totalGain } from '../../../components/portfolio/metrics/returns';
import { Footnote } from '../../../components/portfolio/Footnote';
import { HideAmountsButton } from '../../../components/portfolio/HideAmountsButton';
import { StatementLine } from '../../../components/portfolio/StatementLine';
import { Button, Card, Chip, EmptyState, Row, Screen, Section, Stack } from '../../../components/ui';
import { useMoney } from '../../../hooks/useMoney';
import { statementDays } from '../../../lib/statementDays';
import { useNav } from '../../../routing';
import { WhoseView } from './frame';

import { useView, type ViewParams } from './useView';

export function StatementScreen(params: ViewParams): ReactElement {
  const [usualDays] = useState(() => statementDays(today()));
  const [typed, setTyped] = useState(params.asOf ?? usualDays[0]);
  const { data: asOf, error } = dateUpToToday.safeParse(typed);
  const view = useView({ ...params, asOf });
  const query = usePerformance(asOf ? { query: { ...view.query, range: STATEMENT_RANGE } } : skip);

  const header = (
    <>
      {params.clientId !== undefined && <WhoseView clientId={params.clientId} />}
      <HolderChips choice={view.holder} />
      <Stack gap="xs">
        <FieldFrame label="Statement date" error={error?.issues[0]?.message}>
          <MomentInput
            mode="date"
            label="Statement date"
            value={typed}
            max={today()}
            invalid={!asOf}
            onChange={setTyped}
          />
        </FieldFrame>
        <Row wrap role="radiogroup" aria-label="Usual statement dates" style={{ rowGap: 0 }}>
          {usualDays.map((day) => (
            <Chip key={day} label={formatDate(day)} selected={day === typed} onPress={() => setTyped(day)} />
          ))}
        </Row>
      </Stack>
    </>
  );
  return (
    <Screen title="Match a statement" right={<HideAmountsButton />} header={header} query={asOf ? query : undefined}>
      {(performance) => <Holdings performance={performance} clientId={params.clientId} onOpenFund={view.openFund} />}
    </Screen>
  );
}

interface HoldingsProps {
  performance: PortfolioPerformance;
  clientId: string | undefined;
  onOpenFund: (id: string) => void;
}

function Holdings({ performance, clientId, onOpenFund }: HoldingsProps): ReactElement {
  const money = useMoney();
  const nav = useNav();
  const { asOf, funds } = performance;
  const day = formatDate(asOf);
  const held = funds.filter(({ units }) => Number(units) > 0);
  if (held.length === 0) {
    return (
      <EmptyState
        icon={CalendarSearch}
        tone="neutral"
        title={`No units were held on ${day}`}
        message="Choose another day."
      />
    );
  }
  const [averageCost, fifoCost] = buildCostMetrics(performance, money);
  return (
    <>
      <MetricGrid
        metrics={[
          { ...currentValue(performance, money), label: `Value on ${day}` },
          totalGain(performance, money),
          fifoCost,
          { ...averageCost, label: 'At average cost' },
        ]}
      />
      <Footnote>A registrar’s statement gives FIFO cost, which takes the oldest units as sold first.</Footnote>
      <Section title={`Funds held · ${held.length}`}>
        <Card layout="rows">
          {held.map((fund) => (
            <StatementLine key={fund.id} fund={fund} onPress={() => onOpenFund(fund.id)} />
          ))}
        </Card>
      </Section>
      <Button
        variant="secondary"
        label="Open the portfolio on that day"
        onPress={() => nav.backTo('Portfolio', { clientId, asOf })}
      />
    </>
  );
}
