import { expect } from 'vitest';
import { inboxOf, refusal, statusOf, test } from '@server/__tests__/college';
import { pdfOfSize, upload } from '../../files/__tests__/samples';
import {
  changeRequest,
  commentOn,
  outcomeOf,
  queueOf,
  raiseRequest,
} from '../../queues/__tests__/matters';

const states = ['submitted', 'in_progress', 'resolved', 'closed'];
const ok = 'ok';

// Each list is the outcome of asking for submitted, in_progress, resolved and closed.
test.for([
  { from: 'submitted', member: [409, 403, 409, 409], staff: [409, ok, 409, 409] },
  { from: 'in_progress', member: [409, 409, 403, 409], staff: [409, 409, ok, 409] },
  { from: 'resolved', member: [409, ok, 409, ok], staff: [409, 403, 409, ok] },
  { from: 'closed', member: [409, 409, 409, 409], staff: [409, 409, 409, 409] },
])('every move from $from', async (row, { resident, neighbour, staff, counsellor, admin }) => {
  const roles = {
    member: [resident, resident, row.member],
    'staff on their own': [admin, admin, row.member],
    staff: [resident, staff, row.staff],
    counsellor: [resident, counsellor, row.staff],
    admin: [resident, admin, row.staff],
    neighbour: [resident, neighbour, [404, 404, 404, 404]],
  };
  for (const [role, [owner, actor, outcomes]] of Object.entries(roles)) {
    for (const [index, to] of states.entries()) {
      const request = await raiseRequest(owner);
      for (const state of states.slice(1, states.indexOf(row.from) + 1)) {
        await changeRequest(staff, request, { state });
      }
      const outcome = await outcomeOf(changeRequest(actor, request, { state: to }));
      expect(outcome, `${role} to ${to}`).toBe(outcomes[index] === ok ? to : outcomes[index]);
    }
  }
});

test('the 7 days run from the latest resolution, and then it closes itself', async ({
  college,
  resident,
  staff,
}) => {
  const request = await raiseRequest(resident);
  const inMay = (day, member, state) => {
    college.setTime(Date.UTC(2027, 4, day));
    return outcomeOf(changeRequest(member, request, { state }));
  };
  await inMay(1, staff, 'in_progress');
  await inMay(1, staff, 'resolved');
  await inMay(3, resident, 'in_progress');
  await inMay(10, staff, 'resolved');
  expect(await inMay(15, resident, 'in_progress')).toBe('in_progress');
  await inMay(16, staff, 'resolved');
  expect(await inMay(24, resident, 'in_progress')).toBe(409);

  await college.jobs.run('close resolved requests');
  await college.jobs.run('close resolved requests');
  const { timeline } = await resident.call('GET /requests/:id', { params: request });
  expect(timeline.slice(-2).map(({ body }) => body)).toEqual([
    'Sam Lee resolved the request',
    'The request closed after 7 days',
  ]);
  expect(await queueOf(staff, 'requests', { filter: 'finished' })).toMatchObject([
    { state: 'closed' },
  ]);
  expect(await statusOf(commentOn(resident, request))).toBe(409);
});

test("a fourth photo, a PDF and someone else's upload are refused", async ({
  resident,
  neighbour,
}) => {
  const reasonFor = async uploads => {
    const photoIds = (await Promise.all(uploads)).map(({ id }) => id);
    return (await refusal(raiseRequest(resident, { photoIds }))).fields.photoIds;
  };
  expect(await reasonFor([1, 2, 3, 4].map(() => upload(resident)))).toBe('Add at most 3 photos');
  expect(await reasonFor([upload(resident, pdfOfSize(), 'a.pdf')])).toBe("a.pdf isn't a picture");
  expect(await reasonFor([upload(neighbour)])).toMatch('no longer available');
  expect((await resident.call('GET /requests')).items).toEqual([]);
});

test('the title is the start of the description', async ({ resident }) => {
  const titleOf = async description => (await raiseRequest(resident, { description })).title;
  expect(await titleOf('Ceiling leak. It drips.')).toBe('Ceiling leak');
  expect(await titleOf('Mould\nBehind the bed.')).toBe('Mould');
  expect(await titleOf('No. 3 dryer took $2.50 twice!')).toBe('No. 3 dryer took $2.50 twice');
});

test('of two staff who act at once, the second is told what changed', async ({
  resident,
  staff,
  admin,
}) => {
  const request = await raiseRequest(resident);
  const take = who => changeRequest(who, request, { assigneeId: who.id, version: request.version });
  const attempts = await Promise.allSettled([take(staff), take(admin)]);
  const { assignee } = attempts.find(({ value }) => value).value;
  expect(attempts.find(({ reason }) => reason).reason).toMatchObject({
    status: 409,
    message: expect.stringContaining(`${assignee.name} took on the request`),
  });
});

test('a change that is sent again acts once', async ({ resident, staff }) => {
  const request = await raiseRequest(resident);
  const start = { state: 'in_progress', comment: 'On my way', version: request.version };
  const first = await changeRequest(staff, request, start);
  expect(await changeRequest(staff, request, start)).toEqual(first);
  expect(first.timeline.map(({ body }) => body)).toEqual([
    'Sam Lee took on the request',
    'Sam Lee started work',
    'On my way',
  ]);
});

test('updates go to the member, the assignee and staff who have replied', async ({
  college,
  resident,
  staff,
  counsellor,
  admin,
}) => {
  const bystander = await college.enrol({ role: 'staff' });
  const request = await raiseRequest(resident);
  expect(await statusOf(changeRequest(resident, request, { assigneeId: staff.id }))).toBe(403);
  await changeRequest(admin, request, { assigneeId: staff.id });
  await commentOn(counsellor, request);
  await commentOn(resident, request);
  const heard = async who =>
    (await inboxOf(who)).filter(({ title }) => title === 'Mia Thompson added a comment').length;
  expect(await Promise.all([staff, counsellor, admin, bystander].map(heard))).toEqual([1, 1, 0, 0]);
  expect(await inboxOf(resident)).toMatchObject([
    { category: 'cases', title: 'Grace Whitlam added a comment', link: `/requests/${request.id}` },
    { category: 'cases', title: 'Helen Marsh assigned the request to Sam Lee' },
  ]);
});

test("weeks start on Monday in the college's zone", async ({ college, resident, staff }) => {
  college.setTime('2027-03-07T23:30+11:00');
  const request = await raiseRequest(resident);
  college.setTime('2027-03-08T00:30+11:00');
  for (const state of ['in_progress', 'resolved']) await changeRequest(staff, request, { state });
  expect((await staff.call('GET /queues/requests/weeks')).weeks.slice(-2)).toEqual([
    { monday: '2027-03-01', opened: 1, resolved: 0 },
    { monday: '2027-03-08', opened: 0, resolved: 1 },
  ]);
});

test('an admin who deactivates its assignee still hears that a request is back', async ({
  resident,
  staff,
  admin,
}) => {
  await admin.call('PATCH /me/queue-alerts', { body: { maintenance: true } });
  await changeRequest(staff, await raiseRequest(resident), { state: 'in_progress' });
  await admin.call('PATCH /users/:id', { params: { id: staff.id }, body: { active: false } });
  expect((await inboxOf(admin))[0].title).toBe('A request is back in the queue');
});
