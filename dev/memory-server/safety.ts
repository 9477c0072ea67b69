import type { Me } from '@domain/contract/accounts';

export function safetyInMemory(_members: Me[]) {
  return { handlers: {} };
}
