import type { ReactNode } from 'react';
import { HideAmountsButton } from '../../../components/portfolio/HideAmountsButton';
import { PastNotice } from './PastNotice';
import type { PortfolioView } from './view';

/** What every portfolio screen has around its content. */
export const frameOf = ({ scope }: PortfolioView): { width: 'wide'; right: ReactNode; header: ReactNode } => ({
  width: 'wide',
  right: <HideAmountsButton />,
  header: scope.asOf !== undefined && <PastNotice asOf={scope.asOf} />,
});
