// Places, events and counselling.

import type { Me } from '@domain/contract/accounts';
import { counsellingInMemory } from './counselling';
import { eventsInMemory } from './events';
import { placesInMemory } from './places';

export function scheduleInMemory(members: Me[]) {
  const { places, handlers } = placesInMemory();
  return {
    handlers: { ...handlers, ...eventsInMemory(members, places), ...counsellingInMemory() },
  };
}
