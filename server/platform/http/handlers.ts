// Types a feature's handlers from its part of the contract.

import type { Response } from 'express';
import type { z } from 'zod';
import type { ParamNames, RouteSpec, RouteTable } from '@domain/contract/route';
import type { Runtime } from '../runtime';
import type { Call, Scope, Tx } from '../scope';
import type { Upload } from './upload';

/** An answer that isn't JSON. */
export type RawAnswer = (response: Response) => void | Promise<void>;

export interface MemberCall extends Call {
  /**
   * Runs a command in a transaction. A command gives its record's id or nothing, so that a POST
   * that repeats an Idempotency-Key can roll its own work back and answer with the same record.
   */
  write<Result extends string | void>(command: (tx: Tx) => Promise<Result>): Promise<Result>;
}

type RouteCall<Key, Spec> = (Spec extends { access: 'public' } ? Scope : MemberCall) & {
  runtime: Runtime;
  params: Record<ParamNames<Key>, string>;
  query: Spec extends { query: infer Query } ? z.output<Query> : undefined;
  body: Spec extends { body: infer Body } ? z.output<Body> : undefined;
  file: Spec extends { upload: true } ? Upload : undefined;
};

type Answer<Spec> = Spec extends { response: infer Body }
  ? z.output<Body>
  : Spec extends { produces: string } | { status: 302 }
    ? RawAnswer
    : unknown;

type Handlers<Table> = {
  [Key in keyof Table]: (call: RouteCall<Key, Table[Key]>) => Promise<Answer<Table[Key]>>;
};

export interface Route {
  key: string;
  spec: RouteSpec;
  handle(call: object): Promise<unknown>;
}

/** Pairs each route of a table with its handler. A missing one is a type error. */
export function implement<Table extends RouteTable>(table: Table, handlers: Handlers<Table>) {
  return Object.entries(table).map(([key, spec]): Route => ({
    key,
    spec,
    handle: handlers[key as keyof Table] as Route['handle'],
  }));
}
