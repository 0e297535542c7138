import { MEGABYTE } from '@shared/contracts/fields';
import { MAX_REPORT_BYTES, reportFields } from '@shared/contracts/reports';
import type { ReactElement } from 'react';
import { usePublishReport } from '../../../api/reports';
import { DateField, FileField, FormScreen, pickedFile, TextField, useContractForm } from '../../../components/forms';
import { ProgressBar } from '../../../components/ui';
import { ForClient } from '../clients/ForClient';

const reportUpload = reportFields.extend({ file: pickedFile });

export function NewReportScreen({ clientId }: { clientId: string }): ReactElement {
  const [publish, progress] = usePublishReport();
  const form = useContractForm(reportUpload, { title: '', periodEnd: '' });
  return (
    <FormScreen
      title="New report"
      form={form}
      submitLabel="Publish"
      savedMessage="Report published"
      onSubmit={({ file, ...fields }) => publish({ body: { clientId, ...fields }, file })}
      footer={progress !== null && <ProgressBar label="Uploading" value={progress} />}
    >
      <ForClient clientId={clientId} />
      <FileField
        form={form}
        name="file"
        label="PDF"
        types={['application/pdf']}
        hint={`Up to ${MAX_REPORT_BYTES / MEGABYTE} MB.`}
      />
      <TextField form={form} name="title" label="Title" />
      <DateField
        form={form}
        name="periodEnd"
        label="Period end"
        hint="The report with the latest period is shown on top."
      />
    </FormScreen>
  );
}
