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
  const query = usePortfolio(view);
  return (
    <Screen {...frameOf(view)} title="What changed" query={query}>
      {(performance) => {
        const { bridge, contributors, dayChange: change } = performance;
        return (
          <Columns
            main={
              <>
                {change && (
                  <Card>
                    <HeadlineGain
                      metric={{
                        ...dayChange(performance, money),
                        label: `Day’s change, since ${formatDate(change.since)}`,
                      }}
                      percent={change.gainPct}
                    />
                  </Card>
                )}
                <Section title="Over a range">
                  <RangeControl performance={performance} chooser={query.chooser} />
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
