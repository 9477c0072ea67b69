// Every route of the app, with who opens it in the demo college and the heading that it shows.

import { expect } from '@playwright/test';
import { title } from './college';

/** After the heading: the list that holds the record to open, and words that pick it out. */
export const routesBy = {
  nobody: {
    '/sign-in': ['Verandah'],
    '/+not-found': ["There's no such page"],
  },
  resident: {
    '/': ['Feed'],
    '/schedule': ['Schedule'],
    '/services': ['Services'],
    '/resources': ['Resources'],
    '/profile': ['Profile'],
    '/inbox': ['Inbox'],
    '/news/[id]': ['News', 'GET /feed', 'kitchen garden'],
    '/forums/[id]': ['General', 'GET /forums', 'General'],
    '/threads/[id]': ['Thread', 'GET /feed', 'chemistry'],
    '/threads/new': ['New thread'],
    '/events/[id]': ['Event', 'GET /events', 'Chemistry'],
    '/counselling': ['Counselling'],
    '/requests': ['My requests'],
    '/requests/[id]': ['Service request', 'GET /requests', 'in_progress'],
    '/requests/new': ['New service request'],
    '/cases': ['Support cases'],
    '/cases/[id]': ['Support case', 'GET /cases', 'instalments'],
    '/cases/new': ['New support case'],
    '/expenses': ['Expenses'],
    '/expenses/[id]': ['Expense claim', 'GET /expenses', 'rejected'],
    '/expenses/new': ['New expense'],
    '/directory': ['Directory'],
    '/directory/[id]': ['Profile card', 'GET /directory', 'Charlotte'],
    '/documents': ['Documents'],
    '/documents/[id]': ['Handbook', 'GET /documents', '"handbook"'],
    '/safety': ['Safety'],
    '/map': ['Map'],
    '/roll-call': ['Roll call'],
  },
  staff: {
    '/manage': ['Manage'],
    '/manage/requests': ['Requests'],
    '/manage/requests/[id]': ['Service request', 'GET /queues/requests'],
    '/manage/cases': ['Cases'],
    '/manage/cases/[id]': ['Support case', 'GET /queues/cases'],
    '/manage/expenses': ['Expenses'],
    '/manage/expenses/[id]': ['Expense claim', 'GET /queues/expenses', '"submitted"'],
    '/manage/reports': ['Reported posts'],
    '/manage/news': ['News and announcements'],
    '/manage/news/[id]': ['Edit item', 'GET /feed', 'river cup'],
    '/manage/news/new': ['New item'],
    '/manage/forums': ['Forums'],
    '/manage/events': ['Events and tutorials'],
    '/manage/events/[id]': ['Manage event', 'GET /events', 'Trivia'],
    '/manage/events/[id]/edit': ['Edit event', 'GET /events', 'Chemistry'],
    '/manage/events/new': ['New event'],
    '/manage/documents': ['Documents'],
    '/manage/documents/[id]': ['Edit document', 'GET /documents', '"handbook"'],
    '/manage/documents/new': ['New document'],
    '/manage/places': ['Places'],
    '/manage/places/[id]': ['Edit place', 'GET /places'],
    '/manage/places/new': ['New place'],
    '/manage/roll-calls': ['Roll calls'],
    '/manage/roll-calls/[id]': ['Roll call (ended)', 'GET /roll-calls', 'drill'],
    '/manage/duty': ['Duty roster'],
    '/manage/contacts': ['Emergency contacts'],
  },
  counsellor: {
    '/manage/counselling': ['Counselling'],
  },
  admin: {
    '/manage/people': ['People'],
    '/manage/people/[id]': ['Member', 'GET /users', 'Charlotte'],
    '/manage/people/import': ['Import a roster'],
    '/manage/audit': ['Audit trail'],
  },
};

/** A login's routes, with the demo's ids filled in. */
export async function stopsOf(college, login) {
  const member = login === 'nobody' ? null : await college.member(login);
  return Promise.all(
    Object.entries(routesBy[login]).map(async ([route, [heading, list, words = '']]) => {
      if (!list) return { route, heading, path: route };
      const { items } = await member.call(list, { query: { limit: 100 } });
      const { id } = items.find(item => JSON.stringify(item).includes(words));
      return { route, heading, path: route.replace('[id]', id) };
    })
  );
}

/** Changes the address as the browser's Forward does, which spares loading the app again. */
export const moveTo = (page, path) =>
  page.evaluate(address => {
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);

export async function loaded(page, heading) {
  await expect(title(page, heading)).toBeVisible();
  await expect(page.getByRole('progressbar', { name: /loading/i })).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Opening', exact: true })).toHaveCount(0);
}
