// Short ways to set up appointments, for the API and browser tests.

export const addSlot = (counsellor, startsAt, fields = {}) =>
  counsellor.call('POST /slots', { body: { startsAt, durationMin: 50, ...fields } });

export const book = (member, { id }, note = undefined) =>
  member.call('POST /appointments', { body: { slotId: id, note } });
