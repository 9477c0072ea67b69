import { randomUUID } from 'node:crypto';
import { parse } from 'csv-parse/sync';
import { expect } from 'vitest';
import { inboxOf, listen, refusal, statusOf, test } from '@server/__tests__/college';
import { download, pdfOfSize, upload } from '../../files/__tests__/samples';
import {
  actOn,
  draftExpense,
  outcomeOf,
  queueOf,
  submitExpense,
  taxi,
} from '../../queues/__tests__/matters';

const actions = ['edit', 'delete', 'submit', 'copy', 'approve', 'reject', 'pay'];
const unseen = actions.map(() => 404);

function perform(member, params, action) {
  if (action === 'delete') return member.call('DELETE /expenses/:id', { params });
  if (action === 'edit') return member.call('PATCH /expenses/:id', { params, body: taxi });
  return actOn(member, params, action, 'A note');
}

test.for([
  { steps: [], member: ['draft', 'gone', 'submitted', 409, 403, 403, 403], staff: unseen },
  {
    steps: ['submit'],
    member: [409, 409, 409, 409, 403, 403, 403],
    staff: [403, 403, 403, 403, 'approved', 'rejected', 409],
  },
  {
    steps: ['submit', 'approve'],
    member: [409, 409, 409, 409, 403, 403, 403],
    staff: [403, 403, 403, 403, 409, 409, 'paid'],
  },
  {
    steps: ['submit', 'reject'],
    member: [409, 409, 409, 'draft', 403, 403, 403],
    staff: [403, 403, 403, 403, 409, 409, 409],
  },
  {
    steps: ['submit', 'approve', 'pay'],
    member: [409, 409, 409, 409, 403, 403, 403],
    staff: [403, 403, 403, 403, 409, 409, 409],
  },
])('every action after $steps', async (row, { resident, neighbour, staff, counsellor, admin }) => {
  const roles = {
    member: [resident, resident, row.member],
    'staff on their own': [admin, admin, row.member],
    staff: [resident, staff, row.staff],
    counsellor: [resident, counsellor, row.staff],
    admin: [resident, admin, row.staff],
    // Staff's routes turn a resident away whether or not the claim exists.
    neighbour: [resident, neighbour, [404, 404, 404, 404, 403, 403, 403]],
  };
  for (const [role, [owner, actor, expected]] of Object.entries(roles)) {
    const receipt = await upload(owner);
    const outcomes = actions.map(async action => {
      const expense = await draftExpense(owner, { receiptId: receipt.id });
      for (const step of row.steps) await perform(step === 'submit' ? owner : staff, expense, step);
      return outcomeOf(perform(actor, expense, action));
    });
    expect(await Promise.all(outcomes), role).toEqual(expected);
  }
});

test("the date is judged in the college's zone, and the amount has limits", async ({
  college,
  resident,
}) => {
  college.setTime('2027-03-10T08:30+11:00');
  const params = await draftExpense(resident, { date: '2027-03-10', amountCents: 500_000 });
  expect(params).toMatchObject({ date: '2027-03-10', currency: 'AUD' });
  const dates = ['2027-03-11', '2027-02-30'].map(date => ({ date }));
  const amounts = [0, 500_001, 1.5].map(amountCents => ({ amountCents }));
  for (const body of [...dates, ...amounts]) {
    const created = await refusal(draftExpense(resident, body));
    const edited = await refusal(resident.call('PATCH /expenses/:id', { params, body }));
    expect(Object.keys(created.fields)).toEqual(Object.keys(body));
    expect(edited.fields).toEqual(created.fields);
  }
});

test('a draft and its receipt are private until it is submitted, which needs the receipt', async ({
  college,
  resident,
  staff,
}) => {
  const { heard } = await listen(college, staff);
  const params = await draftExpense(resident);
  expect((await refusal(actOn(resident, params, 'submit'))).fields).toEqual({
    receiptId: 'Add a receipt before you submit',
  });
  const receipt = await upload(resident, pdfOfSize(), 'taxi.pdf');
  await resident.call('PATCH /expenses/:id', { params, body: { receiptId: receipt.id } });
  expect((await download(staff, receipt)).status).toBe(404);
  expect([await queueOf(staff, 'expenses', { filter: 'all' }), await heard()]).toEqual([[], []]);
  await actOn(resident, params, 'submit');
  expect((await download(staff, receipt)).status).toBe(200);
});

test("a device's draft that is sent twice is one record, and nobody else's to replace", async ({
  resident,
  neighbour,
}) => {
  const params = { id: randomUUID() };
  const put = (member, amountCents) =>
    member.call('PUT /expenses/:id', { params, body: { ...taxi, amountCents } });
  await Promise.all([put(resident, 100), put(resident, 100)]);
  await put(resident, 200);
  expect(await statusOf(put(neighbour, 300))).toBe(404);
  expect((await resident.call('GET /expenses')).items).toMatchObject([{ amountCents: 200 }]);
});

test('a rejection needs a note, and its copy is a fresh draft with the same receipt', async ({
  resident,
  staff,
  admin,
}) => {
  const claim = await submitExpense(resident);
  expect(await statusOf(actOn(staff, claim, 'reject', ' '))).toBe(422);
  await actOn(staff, claim, 'reject', 'Trams were running');
  expect((await refusal(actOn(admin, claim, 'approve'))).message).toBe(
    'Sam Lee has already rejected the claim for $31.00. Only submitted claims can be approved.'
  );
  expect(await inboxOf(resident)).toMatchObject([
    { category: 'expenses', title: 'Your claim for $31.00 was rejected' },
  ]);
  const copy = await actOn(resident, claim, 'copy');
  expect(copy).toMatchObject({ ...taxi, receiptUrl: claim.receiptUrl, reviewNote: null });
  await perform(resident, copy, 'delete');
  expect((await download(staff, { id: claim.receiptId })).status).toBe(200);
});

test('many claims are paid together or not at all, and leave the pending total', async ({
  resident,
  neighbour,
  staff,
  admin,
}) => {
  const claims = await Promise.all([resident, resident, neighbour].map(who => submitExpense(who)));
  await draftExpense(resident);
  const body = { ids: claims.map(({ id }) => id), reference: 'EFT 88' };
  const pending = async () => (await resident.call('GET /expenses')).totalPendingCents;
  for (const claim of claims.slice(1)) await actOn(staff, claim, 'approve');
  expect(await statusOf(staff.call('POST /expenses/pay', { body }))).toBe(409);
  expect(await pending()).toBe(6200);

  await actOn(staff, claims[0], 'approve');
  await admin.call('PATCH /users/:id', { params: { id: neighbour.id }, body: { active: false } });
  await staff.call('POST /expenses/pay', { body });
  expect(await pending()).toBe(0);
  expect(await queueOf(staff, 'expenses', { filter: 'paid', q: 'eft 88' })).toHaveLength(3);
});

test('the CSV keeps accents, and typed text never becomes a formula', async ({
  neighbour,
  staff,
}) => {
  await submitExpense(neighbour, { description: '=1+1, "fast"\ntaxi', amountCents: 124990 });
  await submitExpense(staff);
  await draftExpense(neighbour);
  const response = await staff.raw('GET /queues/expenses/export', { query: { filter: 'all' } });
  const csv = Buffer.from(await response.arrayBuffer()).toString();
  expect(csv[0]).toBe('\uFEFF');
  expect(parse(csv, { bom: true, columns: true })).toMatchObject([
    { Member: 'Linh Đặng', Description: `'=1+1, "fast"\ntaxi`, 'Amount (AUD)': '1249.9' },
    { Member: 'Sam Lee', Date: '2026-02-27', Status: 'submitted' },
  ]);
});
