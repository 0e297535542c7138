/** The parts of a recommendation's page that the client, the advisor and the execution team all see. */
import type { RecommendationSummary } from '@shared/contracts/recommendations';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { OrderSummary } from '../orders/OrderSummary';
import { Card, Headline, Money, Notice, Row, Section, Stack, Text, ValueRow } from '../ui';
import { sessionLabel } from './wording';

interface Props {
  recommendation: RecommendationSummary;
}

export function RecommendationHeader({ recommendation, children }: Props & { children: ReactNode }): ReactElement {
  return (
    <Stack>
      <Row wrap>{children}</Row>
      <Headline>{recommendation.title}</Headline>
    </Stack>
  );
}

export function RecommendationFacts({ recommendation, forStaff }: Props & { forStaff?: boolean }): ReactElement {
  const { order, instrument, schemeName, schemeCode } = recommendation;
  return (
    <Card layout="rows">
      {order && (
        <View style={styles.order}>
          <OrderSummary detail="full" recommendation={recommendation} forStaff={forStaff} />
        </View>
      )}
      {!order && recommendation.amountInr !== null && (
        <Stack gap="none" style={styles.amount}>
          <Text variant="label" color="muted">
            Amount
          </Text>
          <Money variant="hero" amount={recommendation.amountInr} />
        </Stack>
      )}
      {forStaff && <ValueRow label="Client" value={recommendation.clientName} />}
      {!order && <ValueRow label="Instrument" value={instrument} />}
      {!order && schemeName !== null && schemeName !== instrument && <ValueRow label="Scheme" value={schemeName} />}
      {forStaff && order?.to && order.from?.schemeCode && (
        <ValueRow label="From scheme code" value={order.from.schemeCode} />
      )}
      {forStaff && schemeCode !== null && (
        <ValueRow label={order?.from && order.to ? 'To scheme code' : 'Scheme code'} value={schemeCode} />
      )}
      {recommendation.session && <ValueRow label="Review session" value={sessionLabel(recommendation.session)} />}
      <ValueRow label="Advisor" value={recommendation.advisorName} />
    </Card>
  );
}

export function Rationale({ recommendation, title }: Props & { title: string }): ReactElement {
  return (
    <Section title={title}>
      {recommendation.rationale.split(/\n\s*\n/).map((paragraph, index) => (
        <Text key={index} variant="prose" selectable style={styles.paragraph}>
          {paragraph}
        </Text>
      ))}
    </Section>
  );
}

export function ReissueLinks({ recommendation, onOpen }: Props & { onOpen: (id: string) => void }): ReactElement {
  const link = (id: string | null, text: string, label: string): ReactNode =>
    id !== null && (
      <Notice tone="info" icon={RotateCcw} action={{ label, onPress: () => onOpen(id) }}>
        {text}
      </Notice>
    );
  return (
    <>
      {link(recommendation.reissuedFromId, 'This replaces an earlier recommendation.', 'See earlier')}
      {link(recommendation.reissuedAsId, 'This was reissued as a new recommendation.', 'See new')}
    </>
  );
}

export function PlanLink({ recommendation, onOpen }: Props & { onOpen: (id: string) => void }): ReactElement | null {
  const { planId, planTitle } = recommendation;
  if (planId === null) return null;
  return (
    <Notice tone="info" icon={ListOrdered} action={{ label: 'See plan', onPress: () => onOpen(planId) }}>
      {`This is a step of the plan “${planTitle}”.`}
    </Notice>
  );
}

const styles = StyleSheet.create({
  order: { paddingVertical: space.lg },
  amount: { paddingTop: space.md, paddingBottom: space.lg },
  paragraph: { paddingHorizontal: 2 },
});
