// A counsellor's own bookings and slots.

import { useState } from 'react';
import type { Slot } from '@domain/contract/counselling';
import { AppointmentCard } from '@/components/counselling/AppointmentCard';
import { lengthAndPlace } from '@/components/counselling/meeting';
import { PublishSlotsSheet } from '@/components/counselling/PublishSlotsSheet';
import { SlotList } from '@/components/counselling/SlotList';
import { Button, Chips, PagedList, Row, Screen } from '@/components/ui';
import { useBookingsWithMe, useCounsellingActions, useOpenSlots } from '@/hooks/useCounselling';
import { useMe } from '@/hooks/useMe';
import { dayAndTime, timeOf } from '@/lib/dates';
import { ask, toast } from '@/store/feedback.store';

const views = [
  { value: 'booked', label: 'Booked' },
  { value: 'open', label: 'Open slots' },
  { value: 'finished', label: 'History' },
] as const;

function OwnSlotRow({ slot }: { slot: Slot }) {
  const { close } = useCounsellingActions();

  async function confirmClose() {
    const message = `Nobody will be able to book ${dayAndTime(slot.startsAt)}.`;
    if (
      !(await ask({ title: 'Close this slot?', message, accept: 'Close slot', destructive: true }))
    )
      return;
    await close(slot.id);
    toast('Slot closed');
  }

  return (
    <Row
      icon="time-outline"
      title={timeOf(slot.startsAt)}
      caption={lengthAndPlace(slot)}
      trailing={
        <Button
          variant="plain"
          label="Close"
          spokenLabel={`Close ${dayAndTime(slot.startsAt)}`}
          onPress={confirmClose}
        />
      }
    />
  );
}

export default function ManageCounsellingScreen() {
  const me = useMe();
  const [view, setView] = useState<(typeof views)[number]['value']>('booked');
  const [publishing, setPublishing] = useState(false);
  const slots = useOpenSlots(me.id);
  const bookings = useBookingsWithMe(view === 'finished' ? view : 'booked');

  const header = <Chips label="Show" choices={views} value={view} onChange={setView} />;
  return (
    <Screen
      title="Counselling"
      footer={<Button label="New slots" icon="add" onPress={() => setPublishing(true)} />}
    >
      {view === 'open' ? (
        <SlotList
          read={slots}
          header={header}
          renderSlot={slot => <OwnSlotRow key={slot.id} slot={slot} />}
          whenEmpty="Publish some times so that members can book you."
        />
      ) : (
        <PagedList
          read={bookings}
          header={header}
          renderItem={appointment => (
            <AppointmentCard key={appointment.id} appointment={appointment} />
          )}
          empty={{
            icon: 'heart-outline',
            title: 'No appointments',
            message: 'Only you and the member can see an appointment with you.',
          }}
        />
      )}
      {publishing && (
        <PublishSlotsSheet
          usualLocation={(slots.data?.at(-1) ?? bookings.data?.[0])?.location}
          onPublished={() => setView('open')}
          onClose={() => setPublishing(false)}
        />
      )}
    </Screen>
  );
}
