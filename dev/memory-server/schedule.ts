import type { Me } from '@domain/contract/accounts';

export function scheduleInMemory(_members: Me[]) {
  return { handlers: {} };
}
