// How slots and appointments read.

import type { Slot } from '@domain/contract/counselling';
import type { AppointmentState } from '@domain/rules/counselling';
import type { PillProps } from '@/components/ui';
import { dotted } from '@/lib/words';

export const stateLooks: Record<AppointmentState, PillProps> = {
  booked: { label: 'Booked', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  attended: { label: 'Attended', tone: 'brand' },
  no_show: { label: 'No-show', tone: 'warning' },
};

export const lengthAndPlace = ({ durationMin, location }: Pick<Slot, 'durationMin' | 'location'>) =>
  dotted(`${durationMin} min`, location);
