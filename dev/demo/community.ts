// The demo's news, forums and conversations.

import { garden, river, uploadDrawing } from './pictures';
import type { CastName, Stage } from './stage';

const forums = {
  'Buy and sell': 'Textbooks, furniture and things to give away',
  'Study help': 'Questions, notes and study groups',
  'Sport and clubs': 'Teams, rehearsals and anything that needs numbers',
};

const conversations: {
  forum: string;
  hoursAgo: number;
  title: string;
  posts: [CastName, string][];
}[] = [
  {
    forum: 'General',
    hoursAgo: 170,
    title: 'Best coffee within walking distance?',
    posts: [
      ['omar', "New here from Perth and my standards are unreasonable. Where's good?"],
      ['zoe', 'The cart behind the law building. Bring your own cup and it is 50c off.'],
      ['jack', 'The machine in the Common Room is free, and you can taste that it is.'],
      ['omar', 'Tried the cart. Zoë was right.'],
    ],
  },
  {
    forum: 'Study help',
    hoursAgo: 74,
    title: 'Study group for first-year chemistry',
    posts: [
      [
        'resident',
        'Buffers are not making sense to me. Anyone keen to meet in the library on Sunday afternoons?',
      ],
      ['mei', "Yes please. I have last year's practice exams."],
      ['sione', 'In, as long as it is after 2. I have training in the morning.'],
      [
        'priya',
        "I've booked Seminar Room 2 for you from 2:30. Bring whatever you get stuck on to my tutorial.",
      ],
    ],
  },
  {
    forum: 'Sport and clubs',
    hoursAgo: 30,
    title: 'Mixed netball needs two more',
    posts: [
      [
        'tahlia',
        'We play Wednesdays at 5. No experience needed, which is lucky, because we have none.',
      ],
      ['arjun', "I'm tall and I own shoes. Does that count?"],
      ['tahlia', "You're goal keeper."],
    ],
  },
  {
    forum: 'General',
    hoursAgo: 9,
    title: 'Whose washing has been in dryer 3 since Monday?',
    posts: [
      [
        'charlotte',
        "I've folded it and left it on the bench. There is a very nice green jumper in there.",
      ],
      ['jack', 'Cheap festival tickets, message me before they go'],
      ['niamh', 'That is mine, sorry! I owe you a coffee.'],
    ],
  },
  {
    forum: 'Buy and sell',
    hoursAgo: 1,
    title: 'Bar fridge, free to a good home',
    posts: [
      ['linh', 'Works well. Collect from level 2 by Sunday.'],
      ['resident', "I'm just down the corridor. Is it still going?"],
      ['linh', "It's yours. Knock any time after dinner."],
    ],
  },
];

async function seedForums({ cast, rewind }: Stage) {
  for (const [name, description] of Object.entries(forums)) {
    await cast.staff.call('POST /forums', { body: { name, description } });
  }
  const { items } = await cast.staff.call('GET /forums');

  for (const { forum, hoursAgo, title, posts } of conversations) {
    let id = items.find(({ name }) => name === forum)?.id ?? '';
    for (const [index, [author, body]] of posts.entries()) {
      rewind({ hours: hoursAgo * (1 - index / 8) });
      if (index === 0) {
        ({ id } = await cast[author].call('POST /forums/:id/threads', {
          params: { id },
          body: { title, body },
        }));
        continue;
      }
      const post = await cast[author].call('POST /threads/:id/posts', {
        params: { id },
        body: { body },
      });
      if (body.includes('festival')) {
        await cast.charlotte.call('POST /posts/:id/reports', {
          params: { id: post.id },
          body: { reason: 'Advertising, and off topic' },
        });
      }
    }
  }
}

async function seedNews({ cast, rewind }: Stage) {
  rewind({ days: 9 });
  await cast.admin.call('POST /news', {
    body: {
      title: 'Evacuation drill this fortnight',
      body: 'When the alarm sounds, leave by the nearest stairs and go to the **Front Lawn**.\n\n1. Close your door behind you\n2. Do not use the lifts\n3. Answer the roll call in this app',
      status: 'published',
      isAnnouncement: true,
      isSafety: true,
    },
  });
  rewind({ days: 4 });
  await cast.priya.call('POST /news', {
    body: {
      title: 'The kitchen garden is ready for picking',
      body: 'The beds behind North Wing are full of tomatoes and basil. Take what you will eat.\n\n## Want to help?\n\n- Watering is at 7 pm on hot days\n- Gloves and tools are in the green shed',
      status: 'published',
      imageIds: [await uploadDrawing(cast.priya, garden)],
    },
  });
  rewind({ hours: 26 });
  await cast.tom.call('POST /news', {
    body: {
      title: 'First VIII takes the river cup',
      body: 'Our crew won by half a length, the first time in nine years.\n\n> We could hear the college from the bridge, and it was worth a length on its own.\n\nThe cup will be on High Table at the next formal dinner.',
      status: 'published',
      imageIds: [await uploadDrawing(cast.tom, river)],
    },
  });
  rewind({ hours: 2 });
  await cast.admin.call('POST /news', {
    body: {
      title: 'Water off in East Wing on Thursday',
      body: 'Plumbers replace the main valve from **9 am to noon**. Showers in the gym stay open.\n\nFill a bottle the night before, and run your tap for a minute once the water is back.',
      status: 'published',
      isAnnouncement: true,
      pinned: true,
    },
  });
  await cast.staff.call('POST /news', {
    body: {
      title: 'Room ballot for next year',
      body: 'The ballot opens after exams. Dates to be confirmed.',
      status: 'draft',
    },
  });
}

export async function seedCommunity(stage: Stage) {
  await seedForums(stage);
  await seedNews(stage);
}
