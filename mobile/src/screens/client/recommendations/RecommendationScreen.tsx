import type { Recommendation } from '@shared/contracts/recommendations';
import { isTradeOrder } from '@shared/orders';
import type { ReactElement } from 'react';
import {
  ownRecommendationsRequest,
  usePositions,
  useRecommendation,
  useRecommendationOutlook,
  useRecommendations,
} from '../../../api/recommendations';
import { skip } from '../../../api/core';
import { WaitingNotice } from '../../../components/actions/ActionNotices';
import { FailureNotice, Handler } from '../../../components/actions/ActionProgress';
import {
  RecommendationFacts,
  RecommendationHeader,
  PlanLink,
  Rationale,
  ReissueLinks,
} from '../../../components/recommendations/RecommendationDetail';
import { FundPlace } from '../../../components/recommendations/FundPlace';
import { HistorySection } from '../../../components/recommendations/History';
import { NextSteps } from '../../../components/recommendations/NextSteps';
import { Executed } from '../../../components/actions/Executed';
import { ActionPill, DecisionPill } from '../../../components/recommendations/StatusPill';
import { Stepper } from '../../../components/actions/Stepper';
import { withEstimate } from '../../../components/orders/estimates';
import { OutlookCard } from '../../../components/orders/OutlookCard';
import { Button, Card, Notice, Screen, Stack } from '../../../components/ui';
import { withListFallback, type Query } from '../../../lib/query';
import { useNav } from '../../../routing';
import { useIsOnline } from '../../../store/hooks';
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
  const order = query.data?.status === 'pending' ? query.data.order : null;
  const outlook = useRecommendationOutlook(useIsOnline() && order ? { params: { id } } : skip).data;
  const estimate = order ? outlook?.steps[0] : undefined;
  const openPlan = (planId: string): void => nav.go('Plan', { id: planId });
  const openFund = (holdingId: string): void => nav.go('Fund', { id: holdingId });

  return (
    <Screen
      title="Recommendation"
      query={query}
      footer={(recommendation) =>
        recommendation.status === 'pending' &&
        (recommendation.planId ? (
          <Button label="Decide in the plan" onPress={() => openPlan(recommendation.planId!)} />
        ) : (
          <DecisionBar
            recommendation={withEstimate(recommendation, estimate)}
            onDecided={(tab) => nav.backTo('Recommendations', { tab })}
          />
        ))
      }
    >
      {(recommendation) => (
        <>
          <RecommendationHeader recommendation={recommendation}>
            <DecisionPill recommendation={recommendation} pendingLabel="Pending your decision" />
            {recommendation.actionStatus && <ActionPill status={recommendation.actionStatus} />}
          </RecommendationHeader>
          <WaitingNotice action={recommendation} title="This is waiting on you" />
          <PlanLink recommendation={recommendation} onOpen={openPlan} />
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
          {estimate?.problem && <Notice tone="loss">{`This cannot be carried out now. ${estimate.problem}`}</Notice>}
          <RecommendationFacts recommendation={withEstimate(recommendation, estimate)} />
          <Executed action={recommendation} onOpenFund={openFund} />
          <Rationale recommendation={recommendation} title="Why your advisor suggests this" />
          {order && isTradeOrder(order.kind) && <OutlookCard title="With this order" outlook={outlook} />}
          <FundPlace title="In your portfolio now" positions={positions} onOpenFund={openFund} />
          {recommendation.status === 'pending' ? <NextSteps /> : <HistorySection recommendation={recommendation} />}
        </>
      )}
    </Screen>
  );
}
