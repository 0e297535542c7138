import { afterAll, expect, test, vi } from 'vitest';
import { today } from '@shared/dates';
import { replayUnits, toLedgerRow, toNavHistory } from '../valuation';
import { FundStory, type Story } from './fund-story';
import { navsOf } from './navs';
import { PORTFOLIOS } from './portfolios';

afterAll(() => void vi.useRealTimers());

// The stories count back from today, so weekends and short months fall differently on each start.
test.each(['2027-01-31', '2027-03-01', '2027-05-01', '2027-08-10', '2027-10-20', '2028-02-29', '2028-12-31'])(
  'started on %s, the demo has no future row and oversells nothing',
  async (day) => {
    vi.setSystemTime(`${day}T06:00:00Z`);
    for (const [, tell] of PORTFOLIOS) {
      const story: Story = { rows: [], sips: [] };
      const navsByFund = new Map<string, ReturnType<typeof navsOf>>();
      await tell(async (scheme, holder = '') => {
        const id = `${holder} ${scheme.name}`;
        navsByFund.set(id, navsOf(scheme, Number(scheme.code ?? 1), today()));
        return new FundStory(id, navsByFund.get(id)!, story);
      });
      expect(story.rows.filter(({ date }) => date > day)).toEqual([]);
      for (const [fund, navs] of navsByFund) {
        const rows = story.rows
          .filter(({ holdingId }) => holdingId === fund)
          .map((row, seq) =>
            toLedgerRow({ id: String(seq), seq, cause: null, linkId: null, reversedOn: null, ...row }),
          );
        expect(replayUnits({ rows, navs: toNavHistory(navs) }).oversells).toEqual([]);
      }
    }
  },
);
