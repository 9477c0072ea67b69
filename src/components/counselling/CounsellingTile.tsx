// The way in to Counselling from Services.

import { router } from 'expo-router';
import { formatDay, shiftDay } from '@domain/rules/college-time';
import { Tile } from '@/components/ui';
import { useMyAppointments } from '@/hooks/useCounselling';
import { dayOf, shortDay, timeOf, today } from '@/lib/dates';

const nameOf = (day: string) =>
  day < shiftDay(today(), 7) ? formatDay(day, 'EEE') : shortDay(day);

export function CounsellingTile() {
  const [next] = useMyAppointments().coming;
  return (
    <Tile
      title="Counselling"
      caption={
        next
          ? `Next: ${nameOf(dayOf(next.startsAt))} ${timeOf(next.startsAt)}`
          : 'Book a private talk'
      }
      icon="heart-outline"
      tone="danger"
      onPress={() => router.navigate('/counselling')}
    />
  );
}
