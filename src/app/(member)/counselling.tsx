// My appointments, and the open slots.

import { useState } from 'react';
import type { Slot } from '@domain/contract/counselling';
import { bookingLimitReached, MOST_FUTURE_BOOKINGS } from '@domain/rules/counselling';
import { BookingSheet } from '@/components/counselling/BookingSheet';
import { lengthAndPlace } from '@/components/counselling/meeting';
import { MyAppointments } from '@/components/counselling/MyAppointments';
import { SlotList } from '@/components/counselling/SlotList';
import { UrgentHelpNotice } from '@/components/safety/EmergencyContacts';
import { Avatar, Notice, Row, Screen, Section } from '@/components/ui';
import { useMyAppointments, useOpenSlots } from '@/hooks/useCounselling';
import { timeOf } from '@/lib/dates';

export default function CounsellingScreen() {
  const slots = useOpenSlots();
  const mine = useMyAppointments();
  const [chosen, setChosen] = useState<Slot>();

  return (
    <Screen title="Counselling" parent="/services">
      <SlotList
        read={{ ...slots, refetch: () => Promise.all([slots.refetch(), mine.refetch()]) }}
        header={
          <>
            <Notice
              tone="brand"
              icon="lock-closed-outline"
              message="Only you and your counsellor can see an appointment. Other staff can't, and nor can administrators."
            />
            <UrgentHelpNotice />
            <MyAppointments read={mine} />
            <Section title="Open slots" />
            {mine.coming.length >= MOST_FUTURE_BOOKINGS && <Notice message={bookingLimitReached} />}
          </>
        }
        renderSlot={slot => (
          <Row
            key={slot.id}
            leading={<Avatar person={slot.counsellor} />}
            title={`${timeOf(slot.startsAt)} with ${slot.counsellor.name}`}
            caption={lengthAndPlace(slot)}
            onPress={slot.can.book ? () => setChosen(slot) : undefined}
          />
        )}
        whenEmpty="New times appear here as counsellors publish them."
      />
      <BookingSheet slot={chosen} onClose={() => setChosen(undefined)} />
    </Screen>
  );
}
