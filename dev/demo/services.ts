// Service requests, support cases and expenses, in every state.

import { seedCases } from './cases';
import { seedExpenses } from './expenses';
import { seedRequests } from './requests';
import type { Stage } from './stage';

export async function seedServices(stage: Stage) {
  const { bruce, staff, priya, anita } = stage.cast;
  await bruce.call('PATCH /me/queue-alerts', { body: { maintenance: true, house: true } });
  await staff.call('PATCH /me/queue-alerts', { body: { it: true } });
  await priya.call('PATCH /me/queue-alerts', { body: { cases: true } });
  await anita.call('PATCH /me/queue-alerts', { body: { expenses: true } });
  await seedRequests(stage);
  await seedCases(stage);
  await seedExpenses(stage);
}
