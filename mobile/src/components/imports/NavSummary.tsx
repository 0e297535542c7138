import type { NavImport } from '@shared/contracts/navs';
import { formatCount, formatDate } from '@shared/format';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement, ReactNode } from 'react';
import { Card, ListRow, Section, Text } from '../ui';
import { FileCard } from './FileCard';
import { FirstFew } from './FirstFew';
import { Tally } from './Tally';

export function NavSummary({ fileName, summary }: { fileName: string; summary: NavImport }): ReactElement {
  const { stored, skipped, schemes, firstDate, lastDate } = summary;
  const dates = [...new Set([firstDate, lastDate])].flatMap((date) => (date ? formatDate(date) : []));
  return (
    <FileCard
      icon={Check}
      tone="gain"
      title={`${fileName} is loaded`}
      subtitle={dates.join(' to ') || 'It has no NAVs'}
    >
      <Tally
        counts={[
          { label: 'NAVs stored', count: stored, color: 'gain' },
          { label: 'Rows skipped', count: skipped },
          { label: schemes === 1 ? 'Scheme' : 'Schemes', count: schemes },
        ]}
      />
      {skipped > 0 && (
        <Text variant="caption" color="muted">
          A row is skipped when its NAV is N.A. or 0, or when a later row is for the same day.
        </Text>
      )}
    </FileCard>
  );
}

interface SchemesToMendProps<Scheme> {
  title: string;
  schemes: readonly Scheme[];
  faultOf: (scheme: Scheme) => string;
}

export function SchemesToMend<Scheme extends { schemeCode: string; name: string }>({
  title,
  schemes,
  faultOf,
}: SchemesToMendProps<Scheme>): ReactNode {
  if (schemes.length === 0) return null;
  return (
    <Section title={title} detail={formatCount(schemes.length, 'scheme')}>
      <FirstFew items={schemes} first={8}>
        {(shown) => (
          <Card layout="rows">
            {shown.map((scheme) => (
              <ListRow
                key={scheme.schemeCode}
                icon={Clock}
                tone="loss"
                title={scheme.name}
                subtitle={`${scheme.schemeCode} · ${faultOf(scheme)}`}
              />
            ))}
          </Card>
        )}
      </FirstFew>
    </Section>
  );
}
