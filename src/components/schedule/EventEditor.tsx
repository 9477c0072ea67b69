// Creates an event or a weekly series, or changes or cancels one.

import { router } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { CollegeEvent } from '@domain/contract/events';
import { eventKinds } from '@domain/rules/events';
import { SelectField, SwitchField, TextField } from '@/components/form';
import { Button, Group, Screen, Scroll } from '@/components/ui';
import { useEntryForm } from '@/hooks/useEntryForm';
import { useEventActions } from '@/hooks/useEvents';
import { useGoBack } from '@/hooks/useGoBack';
import { useMe } from '@/hooks/useMe';
import { usePlaces } from '@/hooks/usePlaces';
import { dayOf, today } from '@/lib/dates';
import { fieldProblem, Problem } from '@/lib/failure';
import { kindLooks } from '@/lib/schedule';
import { ask, toast } from '@/store/feedback.store';
import { changesBetween, inputOf, valuesOf, type EventValues } from './event-form';
import { WhenFields } from './WhenFields';

const kinds = eventKinds.map(value => ({ value, label: kindLooks[value].label }));

const scopes = [
  { value: 'this', label: 'This session only' },
  { value: 'following', label: 'This and the following sessions' },
];

const askToCancel = (following: boolean) =>
  ask({
    title: following ? 'Cancel this and the following sessions?' : 'Cancel this event?',
    message: 'Everyone who signed up is told, and their places are gone for good.',
    accept: 'Call it off',
    decline: 'Keep it',
    destructive: true,
  });

export function EventEditor({ event, day = today() }: { event?: CollegeEvent; day?: string }) {
  const zone = useMe().college.timeZone;
  const { create, change } = useEventActions();
  const goBack = useGoBack('/manage/events');
  const places = usePlaces().data?.map(({ id, name }) => ({ value: id, label: name })) ?? [];
  const [initial] = useState(() => valuesOf(zone, day, event));
  const { control, submitWith } = useEntryForm(initial);
  const needsSignup = useWatch({ control, name: 'needsSignup' });

  async function send(values: EventValues) {
    const input = inputOf(zone, values);
    if (event) {
      await change(event.id, {
        ...changesBetween(inputOf(zone, initial), input),
        scope: values.scope,
      });
      toast('Changes saved');
      return goBack();
    }
    const { startsAt } = await create(input);
    toast('Added to the schedule');
    router.dismissTo(`/manage/events?day=${dayOf(startsAt)}`);
  }

  const save = submitWith(values =>
    send(values).catch(error => {
      const aboutEnd = error instanceof Problem && error.fields?.endsAt;
      throw values.allDay && aboutEnd ? fieldProblem('lastDay', aboutEnd) : error;
    })
  );

  const setStatus = (id: string, status: CollegeEvent['status']) =>
    submitWith(async ({ scope }) => {
      if (status === 'cancelled' && !(await askToCancel(scope === 'following'))) return false;
      await change(id, { status, scope });
      toast(status === 'cancelled' ? 'Event cancelled' : 'Back on the schedule');
      goBack();
    });

  return (
    <Screen
      title={event ? 'Edit event' : 'New event'}
      parent="/manage/events"
      footer={<Button label={event ? 'Save changes' : 'Add to the schedule'} onPress={save} />}
    >
      <Scroll>
        {event?.seriesId ? (
          <SelectField control={control} name="scope" label="Apply to" choices={scopes} />
        ) : null}
        <SelectField control={control} name="kind" label="Kind" choices={kinds} />
        <TextField control={control} name="title" label="Title" />
        <WhenFields control={control} canRepeat={!event} />
        <SelectField
          control={control}
          name="placeId"
          label="Place"
          hint={event && 'Those signed up are told of a new time or place'}
          choices={[{ value: '', label: 'Not on the map' }, ...places]}
        />
        <TextField control={control} name="description" label="Description" multiline />
        <Group>
          <SwitchField
            control={control}
            name="needsSignup"
            label="Members sign up"
            hint="Turn off for term dates and meal times"
          />
        </Group>
        {needsSignup && (
          <TextField
            control={control}
            name="capacity"
            label="Capacity"
            hint="Leave empty for no limit"
            inputMode="numeric"
          />
        )}
        {event?.status === 'scheduled' && (
          <Button
            variant="danger"
            label="Cancel event"
            onPress={setStatus(event.id, 'cancelled')}
          />
        )}
        {event?.status === 'cancelled' && (
          <Button
            variant="secondary"
            label="Put back on the schedule"
            onPress={setStatus(event.id, 'scheduled')}
          />
        )}
      </Scroll>
    </Screen>
  );
}
