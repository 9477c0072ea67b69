// Assigning a request, commenting on it and moving it on.

import type { ServiceRequest } from '@domain/contract/requests';
import { closingTime, type RequestState } from '@domain/rules/requests';
import { TextField } from '@/components/form';
import { Button, Buttons, Card, Notice, Select } from '@/components/ui';
import { useEntryForm } from '@/hooks/useEntryForm';
import { useAllStaff } from '@/hooks/useQueues';
import { useRequestActions } from '@/hooks/useRequests';
import { dayAndTime } from '@/lib/dates';
import { ask } from '@/store/feedback.store';

function moveLabel(from: RequestState, to: RequestState) {
  if (to === 'in_progress') return from === 'resolved' ? 'Reopen' : 'Start work';
  return to === 'resolved' ? 'Mark resolved' : 'Close request';
}

const askToClose = () =>
  ask({
    title: 'Close this request?',
    message: "This is final. A closed request can't be reopened or commented on.",
    accept: 'Close request',
    destructive: true,
  });

function AssigneeSelect({ request }: { request: ServiceRequest }) {
  const { change } = useRequestActions(request);
  const staff = useAllStaff().data ?? (request.assignee ? [request.assignee] : []);
  const others = staff.filter(({ id }) => id !== request.userId);
  return (
    <Select
      label="Assigned to"
      choices={[
        { value: '', label: 'Nobody yet' },
        ...others.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={request.assigneeId ?? ''}
      onChange={id => change({ assigneeId: id || null })}
    />
  );
}

export function RequestActions({ request }: { request: ServiceRequest }) {
  const { can, state, resolvedAt } = request;
  const { change, addComment } = useRequestActions(request);
  const { control, isDirty, setValue, submitWith } = useEntryForm({ comment: '' });

  const send = (to?: RequestState) =>
    submitWith(async ({ comment }) => {
      if (to === 'closed' && !(await askToClose())) return false;
      await (to ? change({ state: to, comment }) : addComment(comment));
      setValue('comment', '');
    });

  if (!can.comment && !isDirty) {
    return <Notice tone="neutral" icon="lock-closed-outline" message="This request is closed." />;
  }
  const [next, further] = can.moveTo;
  return (
    <Card>
      {state === 'resolved' && resolvedAt && (
        <Notice
          tone="success"
          icon="checkmark-circle-outline"
          message={`Unless it is reopened, this closes on ${dayAndTime(closingTime(resolvedAt))}.`}
        />
      )}
      {can.assign && <AssigneeSelect request={request} />}
      <TextField
        multiline
        control={control}
        name="comment"
        label={can.assign ? 'Update for the member' : 'Comment for staff'}
        style={{ minHeight: 80 }}
      />
      <Buttons>
        <Button
          variant="secondary"
          label={can.assign ? 'Send update' : 'Send comment'}
          onPress={send()}
        />
        {next && <Button label={moveLabel(state, next)} onPress={send(next)} />}
      </Buttons>
      {further && (
        <Button variant="plain" label={moveLabel(state, further)} onPress={send(further)} />
      )}
    </Card>
  );
}
