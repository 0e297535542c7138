import type { CapitalGains, UnclassifiedGain } from '@shared/contracts/capital-gains';
import { REASON_SENTENCES } from '@shared/tax';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '../../theme';
import { Card, FundName, Icon, Money, Row, Stack, Text, Touchable } from '../ui';

interface UnclassifiedCardProps {
  gains: Pick<CapitalGains, 'unclassified' | 'unclassifiedInr' | 'funds'>;
  onOpenFund: (holdingId: string) => void;
  /** For staff: the control that supplies what is missing. */
  renderRemedy?: (line: UnclassifiedGain) => ReactNode;
}

const ROW = { gap: space.xs, paddingVertical: space.md };

export function UnclassifiedCard({ gains, onOpenFund, renderRemedy }: UnclassifiedCardProps): ReactElement {
  return (
    <Card layout="rows">
      <Row wrap justify="space-between" style={ROW}>
        <Row gap="xs">
          <Text role="heading" aria-level={2} variant="strong">
            Not classified
          </Text>
          <Icon icon={CircleAlert} size={15} color="accent" />
        </Row>
        <Money signed variant="label" weight="semibold" amount={gains.unclassifiedInr} />
      </Row>
      {gains.unclassified.map((line) => {
        const { holdingId, reason, gainInr, lacking } = line;
        const origin = lacking.holdingId === holdingId ? '' : ` They came from ${lacking.name}.`;
        return (
          <View key={`${holdingId} ${reason} ${lacking.transactionId ?? lacking.holdingId}`}>
            <Touchable onPress={() => onOpenFund(holdingId)} style={ROW}>
              <Row align="flex-start">
                <Stack grow>
                  <FundName variant="body" name={gains.funds.find(({ id }) => id === holdingId)!.name} />
                </Stack>
                {gains.unclassified.length > 1 && <Money signed variant="label" color="text" amount={gainInr} />}
                <Icon icon={ChevronRight} size={16} />
              </Row>
              <Text variant="label" weight="regular" color="muted">
                {REASON_SENTENCES[reason] + origin}
              </Text>
            </Touchable>
            {renderRemedy?.(line)}
          </View>
        );
      })}
    </Card>
  );
}
