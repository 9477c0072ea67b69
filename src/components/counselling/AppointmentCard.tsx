// An appointment, with what its member or its counsellor can do about it.

import { useState } from 'react';
import type { Appointment } from '@domain/contract/counselling';
import { tooLateToCancel } from '@domain/rules/counselling';
import { hasPassed } from '@domain/rules/events';
import { Button, Buttons, Byline, Card, Inline, Notice, Pill, Text } from '@/components/ui';
import { useCounsellingActions } from '@/hooks/useCounselling';
import { useMe } from '@/hooks/useMe';
import { dayAndTime } from '@/lib/dates';
import { ask, toast } from '@/store/feedback.store';
import { lengthAndPlace, stateLooks } from './meeting';

const outcomes = ['attended', 'no_show'] as const;

export function AppointmentCard({ appointment }: { appointment: Appointment }) {
  const { id, state, startsAt, note, can } = appointment;
  const { mark } = useCounsellingActions();
  const isMine = useMe().id === appointment.userId;
  const [refused, setRefused] = useState(false);
  const started = hasPassed(startsAt, new Date());
  // Inside the 24 hours the button stays, so that a tap can explain the rule.
  const offersCancel = can.cancel || (state === 'booked' && !started);
  const marks = can.mark ? outcomes.filter(outcome => outcome !== state) : [];

  async function cancel() {
    if (!can.cancel) return setRefused(true);
    const message = isMine
      ? 'The time opens for someone else.'
      : 'The slot closes, and the member is told.';
    if (
      !(await ask({
        title: 'Cancel this appointment?',
        message,
        accept: 'Cancel it',
        decline: 'Keep it',
        destructive: true,
      }))
    )
      return;
    await mark(id, 'cancelled');
    toast('Appointment cancelled');
  }

  async function record(outcome: (typeof outcomes)[number]) {
    const name = stateLooks[outcome].label.toLowerCase();
    const message = "It hasn't started yet, and it can't go back to booked.";
    if (!started && !(await ask({ title: `Mark as ${name}?`, message, accept: 'Mark it' }))) return;
    await mark(id, outcome);
    toast(`Marked as ${name}`);
  }

  return (
    <Card>
      <Inline spread wrap>
        <Text variant="row">{dayAndTime(startsAt)}</Text>
        <Pill {...stateLooks[state]} />
      </Inline>
      <Byline
        person={isMine ? appointment.counsellor : appointment.member}
        caption={lengthAndPlace(appointment)}
      />
      {note ? <Notice tone="neutral" icon="lock-closed-outline" message={note} /> : null}
      {refused && offersCancel && (
        <Notice tone="danger" icon="time-outline" message={tooLateToCancel} />
      )}
      {(offersCancel || can.mark) && (
        <Buttons>
          {marks.map(outcome => (
            <Button
              key={outcome}
              variant="secondary"
              label={stateLooks[outcome].label}
              onPress={() => record(outcome)}
            />
          ))}
          {offersCancel && (
            <Button
              variant={isMine ? 'secondary' : 'danger'}
              label={isMine ? 'Cancel appointment' : 'Cancel'}
              onPress={cancel}
            />
          )}
        </Buttons>
      )}
    </Card>
  );
}
