// An event as staff run it: who is coming, who is waiting, and who came.

import { router } from 'expo-router';
import { useState } from 'react';
import type { CollegeEvent } from '@domain/contract/events';
import { listProblem } from '@domain/rules/events';
import { Button, Buttons, Loaded, PagedList, Scroll, Section, Text } from '@/components/ui';
import { useAttendeeActions, useAttendees } from '@/hooks/useAttendees';
import { useEvent } from '@/hooks/useEvents';
import { AddAttendeeSheet } from './AddAttendeeSheet';
import { AttendeeRow } from './AttendeeRow';
import { EventSummary } from './EventSummary';

function Attendees({ event }: { event: CollegeEvent }) {
  const attendees = useAttendees(event.id);
  const { exportList } = useAttendeeActions(event);
  const [adding, setAdding] = useState(false);
  const listed = attendees.data ?? [];
  const problem = listProblem(event);

  return (
    <>
      <PagedList
        grouped
        read={attendees}
        header={
          <>
            <EventSummary event={event} />
            <Buttons>
              <Button
                variant="secondary"
                icon="create-outline"
                label="Edit"
                onPress={() => router.navigate(`/manage/events/${event.id}/edit`)}
              />
              <Button
                variant="secondary"
                icon="person-add-outline"
                label="Add"
                spokenLabel="Add someone"
                disabled={Boolean(problem)}
                onPress={() => setAdding(true)}
              />
              <Button
                variant="secondary"
                icon="download-outline"
                label="CSV"
                spokenLabel="Export CSV"
                onPress={exportList}
              />
            </Buttons>
            <Section
              title="Attendees"
              action={
                <Text color="secondary">
                  {listed.filter(({ attended }) => attended).length} ticked off
                </Text>
              }
            />
          </>
        }
        renderItem={attendee => <AttendeeRow key={attendee.id} event={event} attendee={attendee} />}
        empty={{
          icon: 'people-outline',
          title: 'Nobody has signed up',
          message: problem?.message ?? 'Names appear here as members sign up.',
        }}
      />
      {adding && (
        <AddAttendeeSheet event={event} listed={listed} onClose={() => setAdding(false)} />
      )}
    </>
  );
}

export function AttendeeList({ eventId }: { eventId: string }) {
  const read = useEvent(eventId);
  const content = (
    <Loaded read={read}>{event => <Attendees key={event.id} event={event} />}</Loaded>
  );
  return read.data ? content : <Scroll>{content}</Scroll>;
}
