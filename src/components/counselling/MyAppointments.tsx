// My coming appointments, and the earlier ones on request.

import { useState } from 'react';
import { Button, RetryNotice, Section, Text } from '@/components/ui';
import type { useMyAppointments } from '@/hooks/useCounselling';
import { AppointmentCard } from './AppointmentCard';

export function MyAppointments({ read }: { read: ReturnType<typeof useMyAppointments> }) {
  const { data, error, coming, earlier } = read;
  const [showsEarlier, setShowsEarlier] = useState(false);
  return (
    <Section
      title="My appointments"
      action={
        earlier.length > 0 && (
          <Button
            variant="plain"
            label={showsEarlier ? 'Hide history' : 'History'}
            onPress={() => setShowsEarlier(!showsEarlier)}
          />
        )
      }
    >
      {data && !coming.length && (
        <Text color="secondary">Nothing booked. Choose a time below.</Text>
      )}
      {!data && error && (
        <RetryNotice message="Your appointments didn't load." onRetry={read.refetch} />
      )}
      {[...coming, ...(showsEarlier ? earlier : [])].map(appointment => (
        <AppointmentCard key={appointment.id} appointment={appointment} />
      ))}
    </Section>
  );
}
