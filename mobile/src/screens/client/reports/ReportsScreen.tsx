import type { ReactElement } from 'react';
import { useReports } from '../../../api/reports';
import { ReportList } from '../../../components/reports/ReportList';
import { useNav } from '../../../routing';

export function ReportsScreen(): ReactElement {
  const nav = useNav();
  return (
    <ReportList
      query={useReports()}
      whenEmpty="Your advisor’s planning reports will appear here."
      onOpen={(id) => nav.go('Report', { id })}
    />
  );
}
