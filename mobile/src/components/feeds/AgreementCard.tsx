import type { Agreement, Difference } from '@shared/contracts/balances';
import { formatCount, formatUnits, groupDigits } from '@shared/format';
import { splitFundName } from '@shared/fund-name';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Button, Card, Icon, IconDisc, Row, Stack, Text, Touchable } from '../ui';
import { describeExcess } from './wording';

const MOST_SHOWN = 2;

interface DifferenceRowProps {
  difference: Difference;
  onPress: () => void;
}

export function DifferenceRow({ difference, onPress }: DifferenceRowProps): ReactElement {
  const { clientName, fundName, ourUnits, registrarUnits } = difference;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row gap="sm">
        <Stack grow gap="none">
          <Row wrap justify="space-between" style={styles.names}>
            <Text variant="label" weight="semibold">
              {clientName}
            </Text>
            <Text variant="caption" weight="semibold" color="loss" tabular>
              {describeExcess(difference)}
            </Text>
          </Row>
          <Text variant="label" weight="regular">
            {splitFundName(fundName).shortName}
          </Text>
          <Text variant="caption" color="muted" tabular>
            {`Ours ${formatUnits(ourUnits)} · Registrar’s ${formatUnits(registrarUnits)}`}
          </Text>
        </Stack>
        <Icon icon={ChevronRight} size={16} />
      </Row>
    </Touchable>
  );
}

interface AgreementCardProps {
  agreement: Agreement;
  onOpen: (difference: Difference) => void;
  onSeeAll: () => void;
}

export function AgreementCard({ agreement, onOpen, onSeeAll }: AgreementCardProps): ReactElement {
  const { folios, agreeingFolios, differences, items } = agreement;
  return (
    <Card layout="rows" style={styles.card}>
      <Row gap="md" style={styles.head}>
        <IconDisc icon={folios > 0 ? CheckCheck : Scale} tone={folios > 0 ? 'gain' : 'neutral'} size={40} />
        <Stack grow gap="none">
          <Text variant={folios > 0 ? 'heading' : 'subheading'} tabular>
            {folios > 0 ? `${groupDigits(agreeingFolios)} of ${formatCount(folios, 'folio')}` : 'No balances yet'}
          </Text>
          <Text color="muted">
            {folios > 0
              ? `${agreeingFolios === 1 ? 'agrees' : 'agree'} with the registrar`
              : 'A WBR9, WBR22 or MFSD203 file checks each client’s folios against the registrar.'}
          </Text>
        </Stack>
      </Row>
      {items.slice(0, MOST_SHOWN).map((difference) => (
        <DifferenceRow key={difference.holdingId} difference={difference} onPress={() => onOpen(difference)} />
      ))}
      {differences > MOST_SHOWN && (
        <Button small variant="link" label={`See all ${formatCount(differences, 'difference')}`} onPress={onSeeAll} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  head: { paddingVertical: space.lg },
  row: { paddingVertical: space.md },
  names: { rowGap: 0 },
});
