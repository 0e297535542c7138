import type { Recommendation } from '@shared/contracts/recommendations';
import type { ReactElement } from 'react';
import { ownAdvice, usePositions, useRecommendation, useRecommendations } from '../../../api/advice';
import { skip } from '../../../api/core';
import { FailureNotice, Handler } from '../../../components/advice/ActionProgress';
import { AdviceFacts, AdviceHeading, Rationale, ReissueLinks } from '../../../components/advice/AdviceDetail';
import { FundPlace } from '../../../components/advice/FundPlace';
import { HistorySection } from '../../../components/advice/History';
import { NextSteps } from '../../../components/advice/NextSteps';
import { Executed } from '../../../components/advice/Executed';
import { ActionPill, DecisionPill } from '../../../components/advice/StatusPill';
import { Stepper } from '../../../components/advice/Stepper';
import { Card, Screen, Stack } from '../../../components/ui';
import { orListed, type Query } from '../../../lib/query';
import { useNav } from '../../../routing';
import { DecisionBar } from './DecisionBar';

function useOwnRecommendation(id: string): Query<Recommendation> {
  const pending = orListed(useRecommendation({ params: { id } }), useRecommendations(ownAdvice('pending')), id);
  return orListed(pending, useRecommendations(ownAdvice('decided')), id);
}

export function RecommendationScreen({ id }: { id: string }): ReactElement {
  const nav = useNav();
  const query = useOwnRecommendation(id);
  const positions = usePositions(query.data?.isFund ? { params: { id } } : skip).data?.items;
  const openFund = (holdingId: string): void => nav.go('Fund', { id: holdingId });

  return (
    <Screen
      title="Recommendation"
      query={query}
      footer={(advice) =>
        advice.status === 'pending' && (
          <DecisionBar advice={advice} onDecided={(tab) => nav.backTo('Recommendations', { tab })} />
        )
      }
    >
      {(advice) => (
        <>
          <AdviceHeading advice={advice}>
            <DecisionPill advice={advice} pendingLabel="Pending your decision" />
            {advice.actionStatus && <ActionPill status={advice.actionStatus} />}
          </AdviceHeading>
          <ReissueLinks advice={advice} onOpen={(other) => nav.replace('Recommendation', { id: other })} />
          {advice.actionStatus && (
            <Card>
              <Stack>
                <Stepper action={advice} />
                {advice.failureReason !== null && (
                  <FailureNotice reason={advice.failureReason} onContact={() => nav.go('Contacts')} />
                )}
                <Handler action={advice} />
              </Stack>
            </Card>
          )}
          <AdviceFacts advice={advice} />
          <Executed action={advice} onOpenFund={openFund} />
          <Rationale advice={advice} title="Why your advisor suggests this" />
          <FundPlace title="In your portfolio now" positions={positions} onOpenFund={openFund} />
          {advice.status === 'pending' ? <NextSteps /> : <HistorySection advice={advice} />}
        </>
      )}
    </Screen>
  );
}
