// The demo college's buildings and rooms.

import type { Stage } from './stage';

const places = {
  hall: [
    'Dining Hall',
    'dining',
    -37.7949,
    144.9591,
    'Breakfast from 7:30, lunch from noon and dinner from 6. Step-free entry is on the east side.',
  ],
  library: [
    'Library',
    'study',
    -37.79445,
    144.9598,
    'Open all hours with your room key. The upper floor is silent.',
  ],
  seminar1: [
    'Seminar Room 1',
    'room',
    -37.7944,
    144.95835,
    'Ground floor of the Academic Centre. Seats 20.',
  ],
  seminar2: [
    'Seminar Room 2',
    'room',
    -37.79475,
    144.958,
    'First floor of the Academic Centre, beside the lift. Seats 12.',
  ],
  common: ['Common Room', 'room', -37.7954, 144.95965, 'Couches, a pool table and the big screen.'],
  north: [
    'North Wing',
    'residence',
    -37.7941,
    144.9591,
    'Rooms N001 to N320. The kitchen garden is behind it.',
  ],
  east: [
    'East Wing',
    'residence',
    -37.795,
    144.9603,
    'Rooms E101 to E320, with the laundry in the basement.',
  ],
  west: ['West Wing', 'residence', -37.79535, 144.9581, 'Rooms W001 to W320, and the bike shed.'],
  office: [
    'College Office',
    'services',
    -37.7959,
    144.95855,
    'Mail, keys and parcels, weekdays from 9 to 5. A defibrillator is by the door.',
  ],
  wellbeing: [
    'Wellbeing Cottage',
    'services',
    -37.79415,
    144.96035,
    'Counselling rooms, with their own entrance from the lane.',
  ],
  gym: [
    'Gym',
    'sport',
    -37.79585,
    144.9602,
    'Weights, rowing machines and showers, from 6 am to 11 pm.',
  ],
  lawn: ['Front Lawn', 'safety', -37.79605, 144.9593, 'The assembly point when the alarm sounds.'],
} as const;

export async function seedPlaces({ cast }: Stage) {
  const ids = {} as Record<keyof typeof places, string>;
  for (const [key, [name, category, lat, lng, description]] of Object.entries(places)) {
    const { id } = await cast.staff.call('POST /places', {
      body: { name, category, lat, lng, description },
    });
    ids[key as keyof typeof places] = id;
  }
  return ids;
}
