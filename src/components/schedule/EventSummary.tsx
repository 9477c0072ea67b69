// An event's title, time, place and seats.

import { router } from 'expo-router';
import type { CollegeEvent } from '@domain/contract/events';
import { daysOf } from '@domain/rules/calendar';
import { listProblem } from '@domain/rules/events';
import { Card, Group, Inline, Pill, ProgressBar, Row, Text } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { dayAndTime, longDay, timeOf } from '@/lib/dates';
import { kindLooks, seatsInWords, standingOf } from '@/lib/schedule';

function When({ event }: { event: CollegeEvent }) {
  const { first, last } = daysOf(useMe().college.timeZone, event);
  const wholeDays = first === last ? 'All day' : `Until ${longDay(last)}`;
  const hours = `${timeOf(event.startsAt)} to ${(first === last ? timeOf : dayAndTime)(event.endsAt)}`;
  return (
    <Row
      icon="time-outline"
      title={longDay(first)}
      caption={`${event.allDay ? wholeDays : hours}${event.seriesId ? ' · weekly' : ''}`}
    />
  );
}

function Seats({ event }: { event: CollegeEvent }) {
  const { capacity, signedUpCount, waitlistCount } = event;
  return (
    <Card>
      <Inline spread wrap>
        <Text variant="row">{capacity ? seatsInWords(event) : 'Room for everyone'}</Text>
        <Text variant="caption" color="muted">
          {capacity ? `${signedUpCount} of ${capacity} taken` : `${signedUpCount} going`}
          {waitlistCount ? ` · ${waitlistCount} waiting` : ''}
        </Text>
      </Inline>
      {capacity ? <ProgressBar label="Seats taken" share={signedUpCount / capacity} /> : null}
    </Card>
  );
}

export function EventSummary({ event }: { event: CollegeEvent }) {
  const standing = standingOf(event);
  return (
    <>
      <Inline wrap>
        <Pill {...kindLooks[event.kind]} />
        {standing && <Pill {...standing} />}
      </Inline>
      <Text variant="title" heading={2}>
        {event.title}
      </Text>
      <Group>
        <When event={event} />
        {event.placeName ? (
          <Row
            icon="location-outline"
            title={event.placeName}
            caption="Show on the map"
            onPress={() => router.push(`/map?place=${event.placeId}`)}
          />
        ) : null}
      </Group>
      {!listProblem(event) && <Seats event={event} />}
    </>
  );
}
