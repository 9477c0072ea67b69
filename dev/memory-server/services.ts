import type { Me } from '@domain/contract/accounts';

export function servicesInMemory(_members: Me[]) {
  return { handlers: {} };
}
