import type { Me } from '@domain/contract/accounts';

export function resourcesInMemory(_members: Me[]) {
  return { handlers: {} };
}
