// The demo's duty roster, contacts and last drill. Its own numbers are ones reserved for fiction.

import type { Stage } from './stage';

export async function seedSafety({ cast, at, day, rewind }: Stage) {
  const { admin, priya, tom, staff } = cast;
  await admin.call('POST /emergency-contacts', {
    body: {
      name: 'University security',
      phone: '03 5550 0142',
      note: 'Lockouts, intruders and a walk home',
    },
  });

  rewind({ days: 6 });
  const params = await admin.call('POST /roll-calls', {
    body: { message: 'Evacuation drill. Go to the Front Lawn.' },
  });
  for (const member of Object.values(cast).filter(({ room }) => room)) {
    await member.call('PUT /roll-calls/:id/answer', {
      params,
      body: { answer: member === cast.jack ? 'away' : 'safe' },
    });
  }
  rewind({ days: 6, minutes: -12 });
  const board = await tom.call('GET /roll-calls/:id/entries', { params, query: { limit: 100 } });
  for (const { id: userId } of board.items.filter(({ answer }) => !answer)) {
    await tom.call('PUT /roll-calls/:id/entries/:userId', {
      params: { id: params.id, userId },
      body: { answer: 'safe' },
    });
  }
  rewind({ days: 6, minutes: -20 });
  await admin.call('POST /roll-calls/:id/end', { params });

  const weekly = { phone: '0491 570 156', repeatUntil: day(56) };
  for (let offset = -1; offset < 6; offset++) {
    const [morning, evening, nextMorning] = [
      at(offset, '07:00'),
      at(offset, '18:00'),
      at(offset + 1, '07:00'),
    ];
    await admin.call('POST /shifts', {
      body: {
        ...weekly,
        userId: (offset % 2 ? admin : staff).id,
        startsAt: morning,
        endsAt: evening,
      },
    });
    await admin.call('POST /shifts', {
      body: {
        ...weekly,
        userId: (offset % 2 ? tom : priya).id,
        startsAt: evening,
        endsAt: nextMorning,
      },
    });
  }
}
