import { formatCount } from '@shared/format';
import { orderLabel } from '@shared/orders';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AmountsShown } from '../../hooks/useMoney';
import { space } from '../../theme';
import { Button, Card, FundName, IconDisc, Row, Section, Sheet, Stack, Text } from '../ui';
import { type Advice, OrderSummary } from './OrderSummary';

export interface Decided extends Advice {
  id: string;
  /** Null for a step that is approved. */
  reason: string | null;
}

interface ConfirmOrdersSheetProps {
  steps: readonly Decided[];
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
}

function Rejected({ step: { order, title, reason } }: { step: Decided }): ReactElement {
  return (
    <Row align="flex-start" gap="md" style={styles.step}>
      <IconDisc icon={X} tone="loss" size={32} />
      <Stack grow gap="xs">
        <Text variant="strong">
          {order ? orderLabel(order) : title}
          {order && <Text variant="caption" color="muted">{` · ${order.holderName}`}</Text>}
        </Text>
        {order && <FundName variant="body" name={(order.from ?? order.to)!.name} />}
        <Text color="muted">{`“${reason}”`}</Text>
      </Stack>
    </Row>
  );
}

function wordsFor(count: number): [title: string, action: string] {
  if (count === 0) return ['Reject every step?', 'Confirm and reject'];
  const orders = formatCount(count, 'order');
  return [count === 1 ? 'Send this order?' : `Send these ${orders}?`, `Confirm and send ${orders}`];
}

/** The last look before a decision. "Go back" lies where the button that opened it was, so a double tap sends nothing. */
export function ConfirmOrdersSheet({ steps, onConfirm, onClose }: ConfirmOrdersSheetProps): ReactElement {
  const approved = steps.filter(({ reason }) => reason === null);
  const rejected = steps.filter(({ reason }) => reason !== null);
  const [title, action] = wordsFor(approved.length);
  const where = approved.length === 1 ? 'It goes' : 'They go';
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Stack>
          <Button needsNetwork icon={Check} label={action} onPress={() => onConfirm().finally(onClose)} />
          <Button variant="secondary" label="Go back" onPress={onClose} />
        </Stack>
      }
    >
      <AmountsShown>
        <Stack>
          <Text color="muted">
            {approved.length > 0 ? `${where} to your execution team. This is final.` : 'This is final.'}
          </Text>
          {approved.length > 0 && (
            <Card layout="rows">
              {approved.map((step) => (
                <View key={step.id} style={styles.step}>
                  <OrderSummary detail="full" recommendation={step} />
                </View>
              ))}
            </Card>
          )}
          {rejected.length > 0 && (
            <Section title="You reject">
              <Card layout="rows">
                {rejected.map((step) => (
                  <Rejected key={step.id} step={step} />
                ))}
              </Card>
            </Section>
          )}
        </Stack>
      </AmountsShown>
    </Sheet>
  );
}

const styles = StyleSheet.create({ step: { paddingVertical: space.md } });
