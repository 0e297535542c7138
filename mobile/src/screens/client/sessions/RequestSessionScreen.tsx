import { meetingRequest } from '@shared/contracts/sessions';
import { addDays, today } from '@shared/dates';
import { lastBookableDay } from '@shared/sessions';
import type { ReactElement } from 'react';
import { useRequestSession } from '../../../api/sessions';
import { ChipsField, DateField, FormScreen, TextField, TimeField, useContractForm } from '../../../components/forms';
import { MODE_OPTIONS } from '../../../components/sessions/SessionFields';

export function RequestSessionScreen(): ReactElement {
  const requestMeeting = useRequestSession();
  const tomorrow = addDays(today(), 1);
  const form = useContractForm(meetingRequest, { date: tomorrow, time: '11:00', mode: 'video', note: '' });
  return (
    <FormScreen
      title="Request meeting"
      form={form}
      submitLabel="Send request"
      savedMessage="Request sent to the scheduling team"
      onSubmit={(body) => requestMeeting({ body })}
    >
      <DateField
        form={form}
        name="date"
        label="Preferred date"
        min={tomorrow}
        max={lastBookableDay()}
        hint="Tomorrow or later."
      />
      <TimeField form={form} name="time" label="Time slot (IST)" />
      <ChipsField form={form} name="mode" label="Mode" options={MODE_OPTIONS} />
      <TextField
        form={form}
        name="note"
        label="Note (optional)"
        kind="multiline"
        placeholder="What would you like to discuss?"
      />
    </FormScreen>
  );
}
