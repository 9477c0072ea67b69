// What the in-memory requests, cases and expenses share.

import type { Me } from '@domain/contract/accounts';
import type { Side } from '@domain/rules/queues';
import { byId, newId, now, personOf } from './handlers';

interface Owned {
  id: string;
  userId: string;
}

export const mentions = (words: string, typed: string) =>
  words.toLowerCase().includes(typed.toLowerCase());

export const ownedBy = <Item extends { userId: string }>(member: Me, items: Item[]) =>
  items.filter(item => item.userId === member.id).reverse();

export const newMatter = (member: Me) => ({
  id: newId(),
  userId: member.id,
  member: personOf(member),
  version: 1,
  createdAt: now(),
  updatedAt: now(),
});

/** A collection whose records each member sees from one side, or not at all. */
export function sidedCollection<Item extends Owned>(
  sideOf: (viewer: Me, item: Item) => Side | null
) {
  const items: Item[] = [];
  return {
    items,
    queueFor: (member: Me) => items.filter(item => sideOf(member, item) === 'staff'),
    find(member: Me, id: string) {
      const visible = items.flatMap(item => {
        const side = sideOf(member, item);
        return side ? [{ id: item.id, item, side }] : [];
      });
      return byId(visible, id);
    },
  };
}
