import type { OrderEstimate } from '@shared/contracts/orders';
import type { Advice } from './OrderSummary';

/** An order for all units stores how many there were when it was written. This puts today's in their place. */
export function withEstimate<Step extends Advice>(step: Step, estimate: OrderEstimate | undefined): Step {
  if (!step.order?.allUnits || !estimate?.sale) return step;
  return { ...step, order: { ...step.order, units: estimate.sale.units, estimateInr: estimate.sale.amountInr } };
}
