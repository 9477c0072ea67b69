// Service requests, support cases, expenses, and what they share.

import type { Me } from '@domain/contract/accounts';
import type { QueueAlerts } from '@domain/contract/queues';
import { queueTopics } from '@domain/rules/queues';
import { isStaff } from '@domain/rules/roles';
import { casesInMemory } from './cases';
import { expensesInMemory } from './expenses';
import { pageOf, personOf, type MemoryHandlers } from './handlers';
import { mentions, ownedBy } from './queues';
import { requestsInMemory } from './requests';

export function servicesInMemory(members: Me[]) {
  const requests = requestsInMemory(members);
  const cases = casesInMemory(members);
  const expenses = expensesInMemory();
  const alerts = Object.fromEntries(queueTopics.map(topic => [topic, false])) as QueueAlerts;

  const handlers: MemoryHandlers = {
    ...requests.handlers,
    ...cases.handlers,
    ...expenses.handlers,
    'GET /staff': ({ query }) =>
      pageOf(
        members.filter(({ role, name }) => isStaff(role) && mentions(name, query.q)).map(personOf),
        query
      ),
    'GET /me/queue-alerts': () => alerts,
    'PATCH /me/queue-alerts': ({ body }) => Object.assign(alerts, body),
    'GET /me/services': ({ member }) => {
      const count = (items: { userId: string; state: string }[], state: string) =>
        ownedBy(member, items).filter(item => item.state === state).length;
      return {
        requestsSubmitted: count(requests.items, 'submitted'),
        requestsInProgress: count(requests.items, 'in_progress'),
        casesOpen: count(cases.items, 'open'),
        casesAwaitingMe: count(cases.items, 'awaiting_member'),
        totalPendingCents: expenses.totalsOf(member).totalPendingCents,
      };
    },
  };
  return { handlers };
}
