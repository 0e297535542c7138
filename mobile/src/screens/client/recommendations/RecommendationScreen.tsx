import type { Recommendation } from '@shared/contracts/recommendations';
import type { ReactElement } from 'react';
import {
  ownRecommendationsRequest,
  usePositions,
  useRecommendation,
  useRecommendations,
} from '../../../api/recommendations';
import { skip } from '../../../api/core';
import { FailureNotice, Handler } from '../../../components/actions/ActionProgress';
import {
  RecommendationFacts,
  RecommendationHeader,
  Rationale,
  ReissueLinks,
} from '../../../components/recommendations/RecommendationDetail';
import { FundPlace } from '../../../components/recommendations/FundPlace';
import { HistorySection } from '../../../components/recommendations/History';
import { NextSteps } from '../../../components/recommendations/NextSteps';
import { Executed } from '../../../components/actions/Executed';
import { ActionPill, DecisionPill } from '../../../components/recommendations/StatusPill';
import { Stepper } from '../../../components/actions/Stepper';
import { Card, Screen, Stack } from '../../../components/ui';
import { withListFallback, type Query } from '../../../lib/query';
import { useNav } from '../../../routing';
import { DecisionBar } from './DecisionBar';

function useOwnRecommendation(id: string): Query<Recommendation> {
  const pending = withListFallback(
    useRecommendation({ params: { id } }),
    useRecommendations(ownRecommendationsRequest('pending')),
    id,
  );
  return withListFallback(pending, useRecommendations(ownRecommendationsRequest('decided')), id);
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
      footer={(recommendation) =>
        recommendation.status === 'pending' && (
          <DecisionBar recommendation={recommendation} onDecided={(tab) => nav.backTo('Recommendations', { tab })} />
        )
      }
    >
      {(recommendation) => (
        <>
          <RecommendationHeader recommendation={recommendation}>
            <DecisionPill recommendation={recommendation} pendingLabel="Pending your decision" />
            {recommendation.actionStatus && <ActionPill status={recommendation.actionStatus} />}
          </RecommendationHeader>
          <ReissueLinks
            recommendation={recommendation}
            onOpen={(other) => nav.replace('Recommendation', { id: other })}
          />
          {recommendation.actionStatus && (
            <Card>
              <Stack>
                <Stepper action={recommendation} />
                {recommendation.failureReason !== null && (
                  <FailureNotice reason={recommendation.failureReason} onContact={() => nav.go('Contacts')} />
                )}
                <Handler action={recommendation} />
              </Stack>
            </Card>
          )}
          <RecommendationFacts recommendation={recommendation} />
          <Executed action={recommendation} onOpenFund={openFund} />
          <Rationale recommendation={recommendation} title="Why your advisor suggests this" />
          <FundPlace title="In your portfolio now" positions={positions} onOpenFund={openFund} />
          {recommendation.status === 'pending' ? <NextSteps /> : <HistorySection recommendation={recommendation} />}
        </>
      )}
    </Screen>
  );
}
