import { formatCount } from '@shared/format';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { Card, ListRow, Section } from '../ui';
import { FirstFew } from '../uploads/FirstFew';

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
