// A few weeks of events, tutorials and counselling around today.

import type { NewEventInput } from '@domain/contract/events';
import { seedPlaces } from './places';
import type { CastName, Stage } from './stage';

const crowd: CastName[] = [
  'linh',
  'niamh',
  'zoe',
  'jack',
  'arjun',
  'mei',
  'omar',
  'tahlia',
  'charlotte',
];

async function seedEvents(stage: Stage) {
  const { cast, at, day } = stage;
  const place = await seedPlaces(stage);
  const on = (fromToday: number, start: string, end: string) => ({
    startsAt: at(fromToday, start),
    endsAt: at(fromToday, end),
  });

  async function add(
    body: Omit<NewEventInput, 'kind'> & Partial<NewEventInput>,
    going: CastName[] = []
  ) {
    const { id, seriesId } = await cast.priya.call('POST /events', {
      body: { kind: 'event', ...body },
    });
    for (const name of going) {
      await cast[name]
        .call(seriesId ? 'POST /events/:id/series/signup' : 'POST /events/:id/signup', {
          params: { id },
        })
        .catch(error => {
          if (error.code !== 'waitlisted') throw error;
        });
    }
  }

  await add(
    {
      title: 'Formal dinner',
      description: 'Three courses, with a short talk from a guest. Gowns, please.',
      ...on(-14, '18:00', '20:00'),
      placeId: place.hall,
      capacity: 220,
      repeat: { until: day(56) },
    },
    ['resident', ...crowd]
  );
  await add(
    {
      kind: 'tutorial',
      title: 'Chemistry tutorial',
      description:
        "Equilibrium and buffers, with past exam questions. Bring a calculator and this week's problem sheet.",
      ...on(-6, '20:15', '21:15'),
      placeId: place.seminar2,
      capacity: 12,
      repeat: { until: day(57), skip: [day(22)] },
    },
    crowd
  );
  await add(
    {
      kind: 'tutorial',
      title: 'Microeconomics tutorial',
      description: 'We work through the week’s lectures together.',
      ...on(-10, '19:00', '20:00'),
      placeId: place.seminar1,
      capacity: 20,
      repeat: { until: day(53) },
    },
    ['linh', 'jack']
  );
  await add(
    {
      kind: 'support_session',
      title: 'Essay clinic',
      description: 'Bring a draft, or only the question.',
      ...on(0, '16:00', '17:30'),
      placeId: place.library,
      capacity: 6,
      repeat: { until: day(28) },
    },
    ['zoe', 'niamh']
  );
  await add(
    {
      title: 'Trivia night',
      description: 'Two teams of four take on the tutors.',
      ...on(1, '21:30', '23:00'),
      placeId: place.common,
      capacity: 8,
    },
    [...crowd, 'resident']
  );
  await add(
    {
      title: 'College ball',
      description: 'Black tie, a nine-piece band and supper at eleven.',
      startsAt: at(16, '19:00'),
      endsAt: at(17, '00:00'),
      placeId: place.hall,
      capacity: 400,
    },
    crowd
  );
  await add({
    title: 'Barbecue on the lawn',
    description: 'Just turn up. There is a separate vegetarian grill.',
    ...on(3, '12:00', '14:00'),
    placeId: place.lawn,
    needsSignup: false,
  });
  await add({
    title: 'Study break',
    description: 'Quiet hours apply all day.',
    startsAt: at(20, '00:00'),
    endsAt: at(24, '00:00'),
    allDay: true,
    needsSignup: false,
  });
}

async function seedCounselling({ cast, at }: Stage) {
  const publish = (name: CastName, fromToday: number, clock: string) =>
    cast[name].call('POST /slots', {
      body: {
        startsAt: at(fromToday, clock),
        durationMin: 50,
        breakMin: 10,
        count: 3,
        location: `Wellbeing Cottage, room ${name === 'david' ? 2 : 1}`,
      },
    });
  const book = (name: CastName, { id }: { id: string }, note?: string) =>
    cast[name].call('POST /appointments', { body: { slotId: id, note } });

  const earlier = await book('resident', await publish('counsellor', -12, '14:00'));
  await cast.counsellor.call('PATCH /appointments/:id', {
    params: { id: earlier.id },
    body: { state: 'attended' },
  });
  await book(
    'resident',
    await publish('counsellor', 4, '14:00'),
    "I'd like to talk about sleep before exams."
  );
  await book('omar', await publish('counsellor', 1, '10:00'), 'Feeling homesick lately.');
  await publish('counsellor', 8, '10:00');
  for (const fromToday of [2, 6, 13]) await publish('david', fromToday, '13:00');
}

export async function seedSchedule(stage: Stage) {
  await seedEvents(stage);
  await seedCounselling(stage);
}
