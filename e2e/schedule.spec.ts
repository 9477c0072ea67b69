import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { addSlot, book } from '@server/features/counselling/__tests__/scene';
import { addEvent, inHours, seenBy, signUp } from '@server/features/events/__tests__/scene';
import { apiClient } from '../dev/api-client';
import { freePort } from '../dev/server/loopback';
import { startProcess } from '../dev/server/production-process';
import { button, field, test, text } from './college';

test('Acceptance check 4: a third sign-up is waitlisted, then confirmed and notified', async ({
  open,
  college,
}) => {
  const event = await addEvent(await college.member('staff'), { capacity: 2 });
  for (const login of ['linh', 'omar']) await signUp(await college.enrol(login), event);
  const third = await open('resident', `/events/${event.id}`);
  // Twice, because the second must not pass for a retry of the first.
  await button(third, 'Join waitlist').click();
  await button(third, 'Leave waitlist').click();
  await button(third, 'Give it up').click();
  await button(third, 'Join waitlist').click();
  await expect(text(third, 'Waitlist · 1st')).toBeVisible();

  const linh = await open('linh', `/events/${event.id}`);
  await button(linh, 'Cancel sign-up').click();
  await button(linh, 'Give it up').click();
  await expect(text(third, 'Going')).toBeVisible();
  await third.goto('/inbox');
  await expect(text(third, "You're in: Ball")).toBeVisible();
});

test('Acceptance check 5: of two who book at once, one gets the slot and the other is told', async ({
  open,
  college,
}) => {
  const counsellor = await college.member('counsellor');
  await addSlot(counsellor, inHours(72));
  await college.enrol('linh');
  const pages = [await open('resident', '/counselling'), await open('linh', '/counselling')];
  for (const page of pages) await page.getByRole('button', { name: 'with Grace Whitlam' }).click();
  await Promise.all(pages.map(page => button(page, 'Book appointment').click()));
  const outcomes = await Promise.all(
    pages.map(page => text(page, /^(Booked|Slot just taken)$/).textContent())
  );
  expect(outcomes.sort()).toEqual(['Booked', 'Slot just taken']);
  expect((await counsellor.call('GET /queues/appointments')).items).toHaveLength(1);
});

test('Acceptance check 6: cancelling 12 h before is refused, with the 24 h rule', async ({
  open,
  college,
}) => {
  await addSlot(await college.member('counsellor'), inHours(12));
  const page = await open('resident', '/counselling');
  await page.getByRole('button', { name: 'with Grace Whitlam' }).click();
  await expect(text(page, /so you won't be able to cancel it/)).toBeVisible();
  await button(page, 'Book appointment').click();
  await button(page, 'Cancel appointment').click();
  await expect(
    page.getByRole('alert').filter({ hasText: 'only up to 24 hours before the start' })
  ).toBeVisible();
  await page.reload();
  await expect(text(page, 'Booked')).toBeVisible();
});

test('later slots load as the list is scrolled, and a failed page waits to be asked for', async ({
  open,
  college,
}) => {
  const counsellor = await college.member('counsellor');
  for (const [day, location] of ['Cottage', 'Library', 'Garden room'].entries()) {
    const body = { startsAt: inHours(72 + 24 * day), durationMin: 30, count: 15, location };
    await counsellor.call('POST /slots', { body });
  }
  const page = await open('resident', '/counselling');
  await page.getByText('Cottage').first().hover();
  await expect(page.getByText('Garden room')).toHaveCount(0);

  let failures = 0;
  await page.route(/\/slots\?.*cursor=/, route => {
    failures++;
    return route.fulfill({ status: 429, json: { code: 'too_many', message: 'Wait a minute' } });
  });
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    expect(failures).toBeGreaterThan(0);
  }).toPass();
  await page.waitForTimeout(1500);
  expect(failures).toBe(1);
  await page.unrouteAll();

  await button(page, 'Show more').click();
  await expect(async () => {
    await page.mouse.wheel(0, 800);
    expect(await page.getByText('Garden room').count()).toBe(15);
  }).toPass({ timeout: 30_000 });
});

test("staff set up a semester in the college's time, take the roll and cancel its end", async ({
  open,
  college,
}) => {
  const page = await open('staff', '/manage/events/new');
  await field(page, 'Kind').selectOption('tutorial');
  await field(page, 'Title').fill('Chemistry');
  // Daylight saving starts on 3 October 2060, as it does in 2027.
  await field(page, 'Date').fill('2060-10-03');
  await field(page, 'Starts').fill('02:30');
  await button(page, 'Add to the schedule').click();
  await expect(text(page, 'Daylight saving skips that time. Choose another.')).toBeVisible();
  await field(page, 'Starts').fill('21:00');
  await button(page, 'Add to the schedule').click();
  await expect(text(page, 'The end must be after the start')).toBeVisible();

  await field(page, 'Date').fill('2060-09-28');
  await field(page, 'Starts').fill('19:00');
  await page.getByRole('switch', { name: 'Repeat weekly' }).click();
  await field(page, 'Repeat until').fill('2060-10-19');
  await page.getByRole('switch', { name: '12 October' }).click();
  await button(page, 'Add to the schedule').click();
  await button(page, 'Next month').click();
  await expect(page.getByRole('radio', { name: 'Sunday 3 October' })).toHaveCount(1);
  await page.getByRole('radio', { name: 'Tuesday 5 October 2060, 1 scheduled' }).click();
  await page.getByRole('button', { name: /7:00 pm.*Chemistry/ }).click();

  await button(page, 'Add someone').click();
  await field(page, 'Search by name or room').fill('mia');
  await page.getByRole('button', { name: 'Mia Thompson' }).click();
  await page.getByRole('checkbox', { name: 'Mia Thompson attended' }).click();
  await expect(text(page, '1 ticked off')).toBeVisible();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export CSV').click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain(
    '"Mia Thompson","E214","Confirmed",,"Yes"'
  );

  await button(page, 'Edit').click();
  await field(page, 'Apply to').selectOption('following');
  await button(page, 'Cancel event').click();
  await button(page, 'Call it off').click();
  await expect(text(page, 'Cancelled')).toBeVisible();
  const { items } = await (await college.member('resident')).call('GET /events');
  expect(items.map(({ startsAt, status }) => `${startsAt.slice(5, 16)} ${status}`)).toEqual([
    '09-28T09:00 scheduled',
    '10-05T08:00 cancelled',
    '10-19T08:00 cancelled',
  ]);
});

test('across two server processes, 200 sign-ups fill 50 seats and 50 bookings fill one slot', async ({
  college,
}) => {
  const second = await startProcess({ ...college.env, PORT: String(await freePort()) });
  try {
    const crowd = await Promise.all(
      Array.from({ length: 200 }, async (_, index) =>
        apiClient(
          index % 2 ? college.origin : second.origin,
          (await college.enrol(`member${index}`)).token
        )
      )
    );
    const staff = await college.member('staff');
    const event = await addEvent(staff, { capacity: 50 });
    const signups = await Promise.all(crowd.map(member => signUp(member, event)));
    expect(signups.filter(({ state }) => state === 'confirmed')).toHaveLength(50);
    expect(new Set(signups.map(({ position }) => position).filter(Boolean)).size).toBe(150);
    expect(await seenBy(staff, event)).toMatchObject({ signedUpCount: 50, waitlistCount: 150 });

    const slot = await addSlot(await college.member('counsellor'), inHours(72));
    const bookings = await Promise.allSettled(crowd.slice(0, 50).map(member => book(member, slot)));
    expect(bookings.map(({ value, reason }) => value?.state ?? reason.code).sort()).toEqual([
      'booked',
      ...Array(49).fill('slot_taken'),
    ]);
  } finally {
    await second.stop();
  }
});
