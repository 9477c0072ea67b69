// What each feature of the in-memory server is written with. The contract types every answer.

import type { z } from 'zod';
import type { Contract, RouteKey, RouteOutput } from '@domain/contract';
import type { Me } from '@domain/contract/accounts';
import type { ErrorBody, PageQuery, Person } from '@domain/contract/fields';
import type { ParamNames } from '@domain/contract/route';

interface MemoryCall<Key extends RouteKey> {
  member: Me;
  params: Record<ParamNames<Key>, string>;
  query: Contract[Key] extends { query: infer Query } ? z.output<Query> : undefined;
  body: Contract[Key] extends { body: infer Body } ? z.output<Body> : undefined;
}

export type MemoryHandlers = { [Key in RouteKey]?: (call: MemoryCall<Key>) => RouteOutput<Key> };

export class MemoryRefusal extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorBody
  ) {
    super(body.message);
  }
}

export const newId = () => crypto.randomUUID();
export const now = () => new Date().toISOString();
export const personOf = ({ id, name, photoUrl }: Person): Person => ({ id, name, photoUrl });

export function byId<Item extends { id: string }>(items: Item[], id: string) {
  const item = items.find(candidate => candidate.id === id);
  if (!item) throw new MemoryRefusal(404, { code: 'not_found', message: "That isn't available" });
  return item;
}

export const removeById = (items: { id: string }[], id: string) =>
  void items.splice(items.indexOf(byId(items, id)), 1);

export function pageOf<Item>(items: Item[], { cursor, limit }: PageQuery) {
  const end = Number(cursor ?? 0) + limit;
  return {
    items: items.slice(end - limit, end),
    nextCursor: end < items.length ? String(end) : null,
  };
}
