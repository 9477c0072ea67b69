// The duty roster, emergency contacts and roll calls.

import type { Me } from '@domain/contract/accounts';
import type { EmergencyContact, Shift } from '@domain/contract/duty';
import type { RollCallEntry, RollCallSummary } from '@domain/contract/roll-calls';
import { byId, newId, now, pageOf, personOf, removeById, type MemoryHandlers } from './handlers';

export function safetyInMemory(members: Me[]) {
  const shifts: Shift[] = [];
  const contacts: EmergencyContact[] = [];
  const rollCalls: (RollCallSummary & { entries: RollCallEntry[] })[] = [];

  function add<Item>(items: Item[], item: Item) {
    items.push(item);
    return item;
  }

  function boardOf(id: string) {
    const { entries, ...rollCall } = byId(rollCalls, id);
    const count = (answer: RollCallEntry['answer']) =>
      entries.filter(entry => entry.answer === answer).length;
    return {
      ...rollCall,
      unreachable: 0,
      counts: {
        safe: count('safe'),
        needHelp: count('need_help'),
        away: count('away'),
        unanswered: count(null),
      },
    };
  }

  const record = (id: string, userId: string, change: Partial<RollCallEntry>) =>
    Object.assign(byId(byId(rollCalls, id).entries, userId), change, { answeredAt: now() });

  const handlers: MemoryHandlers = {
    'GET /emergency': () => ({ contacts, shifts }),
    'GET /shifts': ({ query }) => pageOf(shifts, query),
    'POST /shifts': ({ body: { userId, phone, startsAt, endsAt } }) =>
      add(shifts, {
        id: newId(),
        person: personOf(byId(members, userId)),
        phone,
        startsAt: startsAt.toISOString(),
        endsAt: endsAt.toISOString(),
        repeats: false,
      }),
    'PATCH /shifts/:id': ({ params, body: { userId, ...change } }) =>
      Object.assign(
        byId(shifts, params.id),
        change,
        userId && { person: personOf(byId(members, userId)) }
      ),
    'DELETE /shifts/:id': ({ params }) => removeById(shifts, params.id),
    'POST /emergency-contacts': ({ body }) => add(contacts, { id: newId(), note: '', ...body }),
    'PUT /emergency-contacts/:id': ({ params, body }) =>
      Object.assign(byId(contacts, params.id), body),
    'DELETE /emergency-contacts/:id': ({ params }) => removeById(contacts, params.id),

    'GET /me/roll-call': ({ member }) => {
      const running = rollCalls.find(rollCall => !rollCall.endedAt);
      const mine = running?.entries.find(entry => entry.id === member.id);
      return { rollCall: running && mine ? { ...mine, ...running } : null };
    },
    'PUT /roll-calls/:id/answer': ({ member, params, body }) => ({
      ...record(params.id, member.id, body),
      ...body,
    }),
    'GET /roll-calls': ({ query }) => pageOf(rollCalls, query),
    'POST /roll-calls': ({ member, body }) => {
      const blank = { answer: null, note: '', answeredAt: null, markedBy: null, hasDevice: true };
      const entries = members
        .filter(({ role, room }) => role === 'resident' || room)
        .map(resident => ({ ...personOf(resident), room: resident.room, ...blank }));
      const started = {
        startedBy: personOf(member),
        startedAt: now(),
        remindedAt: null,
        endedAt: null,
      };
      return boardOf(add(rollCalls, { id: newId(), ...body, ...started, entries }).id);
    },
    'GET /roll-calls/:id': ({ params }) => boardOf(params.id),
    'GET /roll-calls/:id/entries': ({ params, query }) =>
      pageOf(byId(rollCalls, params.id).entries, query),
    'PUT /roll-calls/:id/entries/:userId': ({ member, params, body }) =>
      void record(params.id, params.userId, { ...body, markedBy: member.name }),
    'POST /roll-calls/:id/remind': ({ params }) =>
      void (byId(rollCalls, params.id).remindedAt = now()),
    'POST /roll-calls/:id/end': ({ params }) => {
      byId(rollCalls, params.id).endedAt = now();
      return boardOf(params.id);
    },
  };
  return { handlers };
}
