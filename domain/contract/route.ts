// The shape of a route in the contract.

import type { ZodObject, ZodType } from 'zod';
import type { Access } from '../rules/roles';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface RouteSpec {
  summary: string;
  /** Who may call it at all. Rules about single records belong to the feature's policy. */
  access: Access;
  query?: ZodObject;
  body?: ZodType;
  /** Takes one file in the multipart field `file`. */
  upload?: true;
  /** The JSON answer. Without it or `produces`, the route answers 204. */
  response?: ZodType;
  /** The media type of an answer that isn't JSON. */
  produces?: string;
  status?: 201 | 302;
}

/** Keyed like 'GET /threads/:id'. A parameter named `id` or ending in `Id` must be a UUID. */
export type RouteTable = Record<`${Method} /${string}`, RouteSpec>;

export type ParamNames<Key> = Key extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Key extends `${string}:${infer Name}`
    ? Name
    : never;
