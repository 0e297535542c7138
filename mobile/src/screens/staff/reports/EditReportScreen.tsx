import { type Report, reportFields } from '@shared/contracts/reports';
import type { ReactElement } from 'react';
import { useDeleteReport, useReport, useUpdateReport } from '../../../api/reports';
import { DateField, FormScreen, TextField, useContractForm } from '../../../components/forms';
import { Loaded } from '../../../components/ui';
import { useNav } from '../../../routing';

export function EditReportScreen({ clientId, id }: { clientId: string; id: string }): ReactElement {
  return (
    <Loaded title="Edit report" query={useReport(id, clientId)}>
      {(report) => <ReportForm report={report} />}
    </Loaded>
  );
}

function ReportForm({ report }: { report: Report }): ReactElement {
  const { id, clientId, title, periodEnd } = report;
  const nav = useNav();
  const update = useUpdateReport();
  const deleteReport = useDeleteReport();
  const form = useContractForm(reportFields, { title, periodEnd });
  return (
    <FormScreen
      title="Edit report"
      form={form}
      record={report}
      onSubmit={(_, edit) => update({ params: { id }, ...edit })}
      remove={{
        label: 'Delete report',
        question: 'Delete this report?',
        message: 'The client will no longer have it. This can’t be undone.',
        run: () => deleteReport({ params: { id } }),
        onRemoved: () => nav.backTo('ClientReports', { clientId }),
      }}
    >
      <TextField form={form} name="title" label="Title" />
      <DateField form={form} name="periodEnd" label="Period end" />
    </FormScreen>
  );
}
