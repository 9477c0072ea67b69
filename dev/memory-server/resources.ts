// The directory, documents and people.

import type { Me } from '@domain/contract/accounts';
import { documentsInMemory } from './documents';
import { peopleInMemory } from './people';

export function resourcesInMemory(members: Me[]) {
  const documents = documentsInMemory();
  const people = peopleInMemory(members);
  return { ...documents, ...people, handlers: { ...documents.handlers, ...people.handlers } };
}
