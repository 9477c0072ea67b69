import { expect } from 'vitest';
import { inboxOf, listen, refusal, statusOf, test } from '@server/__tests__/college';
import { auditEntries } from '../../audit/tables';
import { changeCase, openCase, outcomeOf, queueOf, replyTo } from '../../queues/__tests__/matters';

const [open, awaiting, resolved] = ['open', 'awaiting_member', 'resolved'];
const reload = (member, record) => member.call('GET /cases/:id', { params: record });

const outcomesFrom = same => [
  { act: replyTo, state: undefined, member: open, staff: same },
  { act: replyTo, state: open, member: open, staff: open },
  { act: replyTo, state: awaiting, member: open, staff: awaiting },
  { act: replyTo, state: resolved, member: open, staff: resolved },
  { act: changeCase, state: open, member: open, staff: open },
  { act: changeCase, state: awaiting, member: 403, staff: awaiting },
  { act: changeCase, state: resolved, member: resolved, staff: resolved },
];

test.for([open, awaiting, resolved])(
  'every action on a case that is %s',
  async (from, { resident, neighbour, staff, counsellor, admin }) => {
    for (const { act, state, ...outcomes } of outcomesFrom(from)) {
      const roles = {
        member: [resident, resident, outcomes.member],
        'staff on their own': [admin, admin, outcomes.member],
        staff: [resident, staff, outcomes.staff],
        counsellor: [resident, counsellor, outcomes.staff],
        admin: [resident, admin, outcomes.staff],
        'named staff': [resident, staff, outcomes.staff, [staff]],
        'unnamed admin': [resident, admin, 404, [staff]],
        neighbour: [resident, neighbour, 404],
      };
      for (const [role, [owner, actor, expected, readers]] of Object.entries(roles)) {
        const record = await changeCase(staff, await openCase(owner, readers), { state: from });
        const acted = act(actor, record, { state }).then(() => reload(owner, record));
        expect(await outcomeOf(acted), `${role}: ${act.name} ${state}`).toBe(expected);
      }
    }
  }
);

test("a limited case leaves no trace for staff whom it doesn't name", async ({
  college,
  resident,
  staff,
  counsellor,
  admin,
}) => {
  const [named, ...unnamed] = await Promise.all(
    [counsellor, staff, admin].map(async who => ({ who, ...(await listen(college, who)) }))
  );
  const record = await openCase(resident, [counsellor]);
  const message = await replyTo(resident, record);
  await changeCase(counsellor, record, { state: resolved });
  await changeCase(resident, record, { state: open });

  for (const { who, heard } of unnamed) {
    expect(await statusOf(reload(who, record))).toBe(404);
    expect(await statusOf(changeCase(who, record, { readerIds: null }))).toBe(404);
    expect((await who.call('GET /manage/counts')).cases).toBe(0);
    expect([await queueOf(who, 'cases'), await inboxOf(who), await heard()]).toEqual([[], [], []]);
  }
  expect(await college.db.select().from(auditEntries)).toEqual([]);
  expect(await statusOf(changeCase(counsellor, record, { readerIds: null }))).toBe(403);
  expect((await counsellor.call('GET /manage/counts')).cases).toBe(1);
  expect(await named.heard()).toContainEqual([
    'case:message',
    { caseId: record.id, messageId: message.id },
  ]);
});

test('limiting a case later takes it from the others, and new readers are told', async ({
  college,
  resident,
  staff,
  counsellor,
  admin,
}) => {
  const record = await openCase(resident);
  await replyTo(staff, record);
  const { heard } = await listen(college, staff);
  await changeCase(resident, record, { readerIds: [counsellor.id], state: resolved });
  await replyTo(resident, record);
  await changeCase(resident, record, { readerIds: [admin.id] });
  expect([await inboxOf(staff), await inboxOf(counsellor)]).toEqual([[], []]);
  expect(JSON.stringify(await heard())).not.toContain(record.id);
  expect(await inboxOf(admin)).toMatchObject([{ title: 'Mia Thompson shared a case with you' }]);
});

test('readers must be stated, and be other staff', async ({ staff, neighbour }) => {
  const unstated = staff.call('POST /cases', { body: { subject: 'Rent', body: 'Late' } });
  expect((await refusal(unstated)).fields).toEqual({ readerIds: 'Say who may read this' });
  for (const readers of [[], [neighbour], [staff]]) {
    expect((await refusal(openCase(staff, readers))).fields).toHaveProperty('readerIds');
  }
});

test('the member is prompted after two unanswered days, and when no reader is left', async ({
  college,
  resident,
  staff,
  admin,
}) => {
  college.setTime('2027-03-01T00:00Z');
  const record = await openCase(resident, [staff]);
  async function promptAt(time) {
    college.setTime(time);
    await college.jobs.run('prompt unanswered cases');
    return [(await reload(resident, record)).readersPrompt, (await inboxOf(resident)).length];
  }
  expect(await promptAt('2027-03-02T23:59Z')).toEqual([null, 0]);
  await replyTo(resident, record);
  expect(await promptAt('2027-03-03T00:00Z')).toEqual(['unanswered', 1]);
  expect(await promptAt('2027-03-04T00:00Z')).toEqual(['unanswered', 1]);
  await replyTo(staff, record);
  expect(await promptAt('2027-03-09T00:00Z')).toEqual([null, 2]);
  await admin.call('PATCH /users/:id', { params: { id: staff.id }, body: { active: false } });
  expect(await promptAt('2027-03-09T00:00Z')).toEqual(['none_left', 3]);
});

test('the second of two staff to reply is told, and only repliers hear of more', async ({
  resident,
  staff,
  admin,
}) => {
  const record = await openCase(resident);
  const { version } = record;
  await replyTo(staff, record, { version });
  expect((await refusal(replyTo(admin, record, { version }))).message).toMatch('Sam Lee replied');
  await replyTo(resident, record, { version, body: 'Thanks' });
  expect([(await inboxOf(staff)).length, (await inboxOf(admin)).length]).toEqual([2, 1]);
  expect((await reload(admin, record)).messages).toMatchObject([
    { authorId: resident.id, body: "I can't sleep" },
    { authorId: staff.id, body: 'Noted' },
    { authorId: resident.id, body: 'Thanks' },
  ]);
});

test('someone newly named is told, though they heard of the case when all staff could read it', async ({
  resident,
  staff,
  counsellor,
}) => {
  const record = await openCase(resident);
  await replyTo(staff, record);
  await changeCase(resident, record, { readerIds: [counsellor.id] });
  expect((await inboxOf(counsellor))[0].title).toBe('Mia Thompson shared a case with you');
});

test('an open case is new work again when the only one who answered leaves the staff', async ({
  resident,
  staff,
  counsellor,
  admin,
}) => {
  const [alone, shared] = [await openCase(resident, [staff, admin]), await openCase(resident)];
  await Promise.all([replyTo(staff, alone), replyTo(staff, shared), replyTo(counsellor, shared)]);
  await admin.call('PATCH /users/:id', { params: { id: staff.id }, body: { role: 'resident' } });
  const handedTo = async who =>
    (await inboxOf(who)).filter(({ title }) => title.includes('someone else'));
  expect(await handedTo(admin)).toMatchObject([{ link: `/manage/cases/${alone.id}` }]);
  expect(await handedTo(counsellor)).toEqual([]);
});
