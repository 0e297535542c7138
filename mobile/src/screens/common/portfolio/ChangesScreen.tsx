import { formatDate } from '@shared/format';
import type { ReactElement } from 'react';
import { BridgeCard } from '../../../components/portfolio/BridgeCard';
import { Columns } from '../../../components/portfolio/Columns';
import { Contributors } from '../../../components/portfolio/Contributors';
import { dayChange } from '../../../components/portfolio/metrics/range';
import { HeadlineGain } from '../../../components/portfolio/HeadlineGain';
import { MissingHistoryNotice } from '../../../components/portfolio/MissingHistoryNotice';
import { RangeControl } from '../../../components/portfolio/RangeControl';
import { Card, Screen, Section } from '../../../components/ui';
import { useMoney } from '../../../hooks/useMoney';
import { frameOf } from './frame';
import { usePortfolio, useView, type ViewParams } from './useView';

export function ChangesScreen(params: ViewParams): ReactElement {
  const view = useView(params);
  const money = useMoney();
  return (
    <Screen {...frameOf(view)} title="What changed" query={usePortfolio(view)}>
      {(performance) => {
        const { start, asOf, bridge, contributors } = performance;
        const lastMove = dayChange(performance, money);
        return (
          <Columns
            main={
              <>
                {lastMove && (
                  <Card>
                    <HeadlineGain metric={lastMove} percent={performance.dayChange?.gainPct} />
                  </Card>
                )}
                <Section title="Over a range" detail={start && `${formatDate(start)} to ${formatDate(asOf)}`}>
                  <RangeControl performance={performance} onChange={view.setRange} />
                  {bridge ? (
                    <BridgeCard performance={performance} bridge={bridge} />
                  ) : (
                    <MissingHistoryNotice performance={performance} />
                  )}
                </Section>
              </>
            }
            side={bridge && <Contributors contributors={contributors} onOpenFund={view.openFund} />}
          />
        );
      }}
    </Screen>
  );
}
