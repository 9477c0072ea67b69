import { expect } from 'vitest';
import { inboxOf, statusOf, test } from '@server/__tests__/college';
import { download, upload } from '../../files/__tests__/samples';
import {
  changeRequest,
  commentOn,
  openCase,
  queueOf,
  raiseRequest,
  replyTo,
  submitExpense,
} from './matters';

const titlesFor = async member => (await inboxOf(member)).map(({ title }) => title).sort();
const choose = (staff, body) => staff.call('PATCH /me/queue-alerts', { body });
const changeUser = (admin, { id }, body) =>
  admin.call('PATCH /users/:id', { params: { id }, body });

test('another resident gets 404 for each record and its files', async ({
  resident,
  neighbour,
  staff,
}) => {
  const [photo, receipt] = [await upload(resident), await upload(resident)];
  const records = {
    requests: await raiseRequest(resident, { photoIds: [photo.id] }),
    cases: await openCase(resident),
    expenses: await submitExpense(resident, { receiptId: receipt.id }),
  };
  for (const [name, params] of Object.entries(records)) {
    expect(await statusOf(neighbour.call(`GET /${name}/:id`, { params }))).toBe(404);
    expect(await statusOf(queueOf(neighbour, name))).toBe(403);
    expect((await neighbour.call(`GET /${name}`)).items).toEqual([]);
    expect((await staff.call(`GET /${name}`)).items).toEqual([]);
    expect((await resident.call(`GET /${name}`)).items).toMatchObject([{ id: params.id }]);
    expect(await queueOf(staff, name)).toMatchObject([{ id: params.id }]);
  }
  expect(await statusOf(commentOn(neighbour, records.requests))).toBe(404);
  for (const file of [photo, receipt]) {
    const answers = await Promise.all([resident, staff, neighbour].map(who => download(who, file)));
    expect(answers.map(({ status }) => status)).toEqual([200, 200, 404]);
  }
  expect(await resident.call('GET /me/services')).toEqual({
    requestsSubmitted: 1,
    requestsInProgress: 0,
    casesOpen: 1,
    casesAwaitingMe: 0,
    totalPendingCents: 3100,
  });
});

test('new work notifies those who chose it, or all staff if nobody did', async ({
  resident,
  staff,
  admin,
}) => {
  await choose(staff, { it: true, expenses: true, cases: true });
  expect(await choose(staff, { cases: false })).toMatchObject({ it: true, cases: false });
  await raiseRequest(resident, { category: 'it', urgent: true });
  await raiseRequest(resident, { category: 'house' });
  await submitExpense(resident);
  await openCase(resident);
  const unchosen = ['New case from Mia Thompson', 'New request from Mia Thompson'];
  expect(await titlesFor(admin)).toEqual(unchosen);
  expect(await titlesFor(staff)).toEqual(
    [...unchosen, 'New claim from Mia Thompson', 'Urgent request from Mia Thompson'].sort()
  );
  expect(await titlesFor(resident)).toEqual([]);
});

test("staff's own claim goes to the others, and stays out of their own queue", async ({
  staff,
  admin,
}) => {
  await choose(staff, { expenses: true });
  await submitExpense(staff);
  expect(await inboxOf(admin)).toMatchObject([{ category: 'expenses' }]);
  expect(await queueOf(staff, 'expenses')).toEqual([]);
  expect((await staff.call('GET /manage/counts')).expenses).toBe(0);
  expect((await admin.call('GET /manage/counts')).expenses).toBe(1);
});

test.for([{ active: false }, { role: 'resident' }])(
  'after %j, assigned work is back in the queue',
  async (change, { resident, staff, admin, counsellor }) => {
    await choose(staff, { maintenance: true });
    const request = await raiseRequest(resident);
    await changeRequest(staff, request, { state: 'in_progress' });
    await changeUser(admin, staff, change);
    expect(await queueOf(admin, 'requests')).toMatchObject([{ assigneeId: null }]);
    expect(await titlesFor(counsellor)).toEqual(['A request is back in the queue']);
    expect(await statusOf(changeRequest(admin, request, { assigneeId: staff.id }))).toBe(422);
  }
);

test('a demoted member neither keeps nor gets notifications from the queues', async ({
  college,
  resident,
  staff,
  admin,
}) => {
  const [request, record] = [await raiseRequest(resident), await openCase(resident, [staff])];
  await submitExpense(resident);
  await Promise.all([commentOn(staff, request), replyTo(staff, record)]);
  await changeUser(admin, staff, { role: 'resident' });
  await Promise.all([commentOn(resident, request), replyTo(resident, record)]);
  const demoted = await college.signIn('staff@college.example');
  expect(await inboxOf(demoted)).toEqual([]);
  expect(await statusOf(demoted.call('GET /cases/:id', { params: record }))).toBe(404);
});

test('a queue pages urgent first and then oldest, and is filtered and searched', async ({
  college,
  resident,
  neighbour,
  staff,
}) => {
  const raised = [
    [resident, { description: 'Tap' }],
    [neighbour, { description: 'Wi-Fi', category: 'it' }],
    [resident, { description: 'Leak', urgent: true, location: 'Café' }],
    [resident, { description: 'Lock', urgent: true }],
  ];
  for (const [day, [member, fields]] of raised.entries()) {
    college.setTime(Date.UTC(2027, 2, day + 1));
    await raiseRequest(member, fields);
  }
  const paged = [];
  for (let cursor; cursor !== null;) {
    const page = await staff.call('GET /queues/requests', { query: { limit: 1, cursor } });
    paged.push(page.items[0].title);
    cursor = page.nextCursor;
  }
  expect(paged).toEqual(['Leak', 'Lock', 'Tap', 'Wi-Fi']);

  const found = async query => (await queueOf(staff, 'requests', query)).map(({ title }) => title);
  expect(await found({ filter: 'it' })).toEqual(['Wi-Fi']);
  expect(await found({ q: 'dang' })).toEqual(['Wi-Fi']);
  expect(await found({ q: 'CAFE mia' })).toEqual(['Leak']);
  expect(await found({ q: '%' })).toEqual([]);
  expect(await found({ filter: 'mine' })).toEqual([]);
});

test("search and the CSV follow a member's change of name", async ({
  resident,
  neighbour,
  admin,
}) => {
  await submitExpense(resident);
  await submitExpense(neighbour);
  await changeUser(admin, resident, { name: "Mia O'Neil" });
  expect(await queueOf(admin, 'expenses', { q: 'thompson' })).toEqual([]);
  const csv = await admin.raw('GET /queues/expenses/export', { query: { q: 'O’Nei taxi' } });
  expect((await csv.text()).match(/Taxi/g)).toHaveLength(1);
});

test('the staff list holds active staff, and hides the unlisted from residents', async ({
  resident,
  staff,
  counsellor,
  admin,
}) => {
  await changeUser(admin, counsellor, { active: false });
  await staff.call('PATCH /me', { body: { directoryVisible: false } });
  const names = async (member, query) =>
    (await member.call('GET /staff', { query })).items.map(({ name }) => name);
  expect(await names(resident)).toEqual(['Helen Marsh']);
  expect(await names(admin)).toEqual(['Helen Marsh', 'Sam Lee']);
  expect(await names(admin, { q: 'lee' })).toEqual(['Sam Lee']);
});
