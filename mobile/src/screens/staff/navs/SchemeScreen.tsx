import { date as dateField } from '@shared/contracts/fields';
import type { NavPoint } from '@shared/contracts/nav-points';
import type { Scheme } from '@shared/contracts/navs';
import { formatDate, formatMonth, formatNav } from '@shared/format';
import { TAX_CLASS_NAMES } from '@shared/tax';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { type ReactElement, useState } from 'react';
import { useScheme, useSchemeNavs, useUpdateScheme } from '../../../api/navs';
import { TaxClassSheet } from '../../../components/capital-gains/TaxClassSheet';
import { FieldFrame, MomentInput } from '../../../components/forms';
import { Card, Headline, ListRow, ListScreen, type ListSection, Stack, ValueRow } from '../../../components/ui';

function groupByMonth(points: readonly NavPoint[]): ListSection<NavPoint>[] {
  const months = new Map<string, NavPoint[]>();
  for (const point of points) {
    const title = `${formatMonth(point.date)} ${point.date.slice(0, 4)}`;
    months.set(title, [...(months.get(title) ?? []), point]);
  }
  return [...months].map(([title, items]) => ({ title, items }));
}

function SchemeFacts({ scheme }: { scheme: Scheme }): ReactElement {
  const update = useUpdateScheme();
  const [isClassOpen, setIsClassOpen] = useState(false);
  const facts = {
    'AMFI code': scheme.schemeCode,
    ISIN: scheme.isin,
    'Fund house': scheme.fundHouse,
    Category: [scheme.assetClass, scheme.category].filter(Boolean).join(' · '),
  };
  return (
    <>
      {' '}
      <Card layout="rows">
        {Object.entries(facts).flatMap(([label, value]) =>
          value ? <ValueRow key={label} label={label} value={value} /> : [],
        )}
        <ListRow
          title="Tax class"
          value={scheme.taxClass ? TAX_CLASS_NAMES[scheme.taxClass] : 'Not classified'}
          onPress={() => setIsClassOpen(true)}
        />
      </Card>
      {isClassOpen && (
        <TaxClassSheet
          scheme={scheme}
          onSave={(edit) => update({ params: { schemeCode: scheme.schemeCode }, ...edit })}
          onClose={() => setIsClassOpen(false)}
        />
      )}
    </>
  );
}

export function SchemeScreen({ schemeCode }: { schemeCode: string }): ReactElement {
  const params = { schemeCode };
  const scheme = useScheme({ params, query: {} }).data;
  const [typed, setTyped] = useState('');
  const to = dateField.safeParse(typed).data;

  return (
    <ListScreen
      title="Scheme"
      query={useSchemeNavs({ params, query: { to } }, { keepPrevious: true })}
      header={
        scheme && (
          <Stack gap="md">
            <Headline>{scheme.name}</Headline>
            <SchemeFacts scheme={scheme} />
            <FieldFrame label="NAVs up to">
              <MomentInput clearable mode="date" label="NAVs up to" value={typed} onChange={setTyped} />
            </FieldFrame>
          </Stack>
        )
      }
      keyOf={({ date }) => date}
      sections={groupByMonth}
      renderItem={({ date, nav }) => <ValueRow label={formatDate(date)} value={formatNav(nav)} />}
      empty={{
        icon: ChartLine,
        title: to ? `No NAVs up to ${formatDate(to)}` : 'No NAVs yet',
        message: 'Upload this scheme’s history under Market data.',
      }}
    />
  );
}
