import { expect } from '@playwright/test';
import { notifyCategories } from '@domain/rules/notifications';
import { apiClient } from '../dev/api-client';
import { startProcess } from '../dev/server/production-process';
import { button, field, test, text } from './college';

const hours = count => new Date(Date.now() + count * 3_600_000).toISOString();
const tally = (page, name) => page.getByRole('img', { name, exact: true });

test('a roll call reaches three residents, and the board follows their answers', async ({
  open,
  college,
}) => {
  const sam = await college.member('staff');
  await sam.call('POST /shifts', {
    body: { userId: sam.id, phone: '0491 570 156', startsAt: hours(-1), endsAt: hours(5) },
  });
  const linh = await college.enrol('linh', { name: 'Linh Đặng', room: 'E208' });
  await linh.call('PATCH /me', {
    body: { notifyPrefs: Object.fromEntries(notifyCategories.map(category => [category, false])) },
  });
  await linh.call('PUT /me/push-token', { body: { token: 'all-off', platform: 'ios' } });
  await college.enrol('jack', { name: 'Jack Sutherland', room: 'W210' });
  const [mia, muted, staff] = [
    await open('resident'),
    await open('linh'),
    await open('staff', '/manage/roll-calls'),
  ];

  await button(staff, 'Start a roll call').click();
  await field(staff, 'Message').fill('Fire alarm. Go to the Front Lawn.');
  await button(staff, 'Start roll call').click();
  await button(staff, 'Start').click();
  await expect(tally(staff, 'No answer: 3')).toBeVisible();
  await expect.poll(() => college.relay.received).toMatchObject([{ tokens: ['all-off'] }]);

  await expect(text(muted, 'On duty now: Sam Lee')).toBeVisible();
  await button(muted, 'I need help').click();
  await field(muted, 'Note for staff').fill('Stuck on level 2');
  await button(muted, 'Send note').click();
  await expect(text(staff, '“Stuck on level 2”')).toBeVisible();

  await expect(button(mia, "I'm safe")).toBeVisible();
  await mia.context().setOffline(true);
  await button(mia, "I'm safe").click();
  await expect(text(mia, /Your answer wasn't sent, because you're offline/)).toBeVisible();
  await button(mia, 'Fold away').click();
  await expect(text(mia, "Roll call: your answer wasn't sent")).toBeVisible();
  await mia.context().setOffline(false);
  await expect(text(mia, "Your answer wasn't sent. Please answer again.")).toBeVisible();
  await button(mia, "I'm safe").click();
  await expect(tally(staff, 'Safe: 1')).toBeVisible();

  await expect(text(staff, 'W210 · No device to push to')).toBeVisible();
  const latecomer = await open('jack');
  await button(latecomer, "I'm away").click();
  await expect(tally(staff, 'Away: 1')).toBeVisible();

  await text(staff, 'Linh Đặng').click();
  await button(staff, 'Safe').click();
  await expect(text(muted, /Staff have your answer: I'm safe/)).toBeVisible();
  await button(staff, 'End roll call').click();
  await button(staff, 'End it').click();
  await expect(text(mia, /Roll call:/)).toBeHidden();
  await expect(tally(staff, 'Safe: 2')).toBeVisible();
});

test('500 answers at once, across two processes and a restart, give exact counts', async ({
  college,
}) => {
  const staff = await college.member('staff');
  const residents = [await college.member('resident')];
  while (residents.length < 500) residents.push(await college.enrol(`resident${residents.length}`));
  const params = await staff.call('POST /roll-calls', { body: { message: 'Drill' } });
  const answerOf = index => (index % 50 === 0 ? 'need_help' : index % 5 === 0 ? 'away' : 'safe');
  const send = (origin, index) =>
    apiClient(origin, residents[index].token).call('PUT /roll-calls/:id/answer', {
      params,
      body: { answer: answerOf(index) },
    });

  let second = await startProcess({ ...college.env, PORT: '0' });
  try {
    let acknowledged = 0;
    const killMidway = () => ++acknowledged === 50 && second.stop('SIGKILL');
    const tries = await Promise.allSettled(
      residents.map((_, index) =>
        index % 2 ? send(second.origin, index).then(killMidway) : send(college.origin, index)
      )
    );
    const unacknowledged = [...tries.keys()].filter(index => tries[index].reason);
    expect(unacknowledged.length).toBeGreaterThan(0);
    expect(unacknowledged.filter(index => index % 2 === 0 || tries[index].reason.status)).toEqual(
      []
    );

    // Only those that were never acknowledged are sent again, so a lost one would show in the counts.
    second = await startProcess({ ...college.env, PORT: '0' });
    await Promise.all(unacknowledged.map(index => send(second.origin, index)));
    expect((await staff.call('GET /roll-calls/:id', { params })).counts).toEqual({
      safe: 400,
      needHelp: 10,
      away: 90,
      unanswered: 0,
    });
    expect(await staff.call('GET /notifications/unread')).toEqual({ count: 10 });
  } finally {
    await second.stop();
  }
});

test('staff roster a shift and add a number, which residents then have offline', async ({
  open,
}) => {
  const staff = await open('staff', '/manage/duty');
  await button(staff, 'Add a shift').click();
  await field(staff, 'Phone').fill('0491 570 156');
  await field(staff, 'Start time').fill('00:00');
  await button(staff, 'Save shift').click();
  await expect(text(staff, 'On now')).toBeVisible();
  await staff.goto('/manage/contacts');
  await button(staff, 'Add a contact').click();
  await field(staff, 'Name').fill('Security');
  await field(staff, 'Phone').fill('03 5550 0142');
  await button(staff, 'Save contact').click();
  await expect(staff.getByRole('dialog')).toBeHidden();

  const page = await open('resident');
  await page.evaluate(() => navigator.serviceWorker.ready);
  await expect
    .poll(() => page.evaluate(() => Object.values(localStorage).join()))
    .toContain('Lifeline');
  await page.context().setOffline(true);
  await page.goto('/safety');
  for (const words of ['Offline', 'On duty now: Sam Lee', 'Lifeline', 'Security'])
    await expect(text(page, words)).toBeVisible();
  for (const path of ['/counselling', '/cases/new']) {
    await page.goto(path);
    await expect(button(page, 'Lifeline 13 11 14')).toBeVisible();
    await expect(text(page, /aren't watched around the clock/)).toBeVisible();
  }
});
