import { upload } from '../../files/__tests__/samples';

export const raiseRequest = (member, fields) =>
  member.call('POST /requests', {
    body: { category: 'maintenance', location: 'E214', description: 'Dripping tap', ...fields },
  });
export const changeRequest = (member, request, body) =>
  member.call('PATCH /requests/:id', { params: request, body });
export const commentOn = (member, request, comment = 'Any news?') =>
  member.call('POST /requests/:id/comments', { params: request, body: { comment } });

export const openCase = (member, readers = null, subject = 'Noise at night') =>
  member.call('POST /cases', {
    body: { subject, body: "I can't sleep", readerIds: readers && readers.map(({ id }) => id) },
  });
export const changeCase = (member, record, body) =>
  member.call('PATCH /cases/:id', { params: record, body });
export const replyTo = (member, record, fields) =>
  member.call('POST /cases/:id/messages', { params: record, body: { body: 'Noted', ...fields } });

export const taxi = {
  date: '2026-02-27',
  amountCents: 3100,
  category: 'travel',
  description: 'Taxi',
};
export const draftExpense = (member, fields) =>
  member.call('POST /expenses', { body: { ...taxi, ...fields } });
export const actOn = (member, expense, action, note) =>
  member.call(`POST /expenses/:id/${action}`, { params: expense, body: { note } });
export async function submitExpense(member, fields) {
  const draft = await draftExpense(member, { receiptId: (await upload(member)).id, ...fields });
  return actOn(member, draft, 'submit');
}

export const queueOf = async (staff, name, query) =>
  (await staff.call(`GET /queues/${name}`, { query })).items;

/** The state that a call leaves its record in, or the status of its refusal. */
export const outcomeOf = call =>
  call.then(
    record => record?.state ?? 'gone',
    error => error.status ?? Promise.reject(error)
  );
