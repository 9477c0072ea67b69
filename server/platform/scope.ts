// What queries and commands are handed.

import type { LiveEvent, LiveIds } from '@domain/contract/live';
import type { Role } from '@domain/rules/roles';
import type { Db } from './database/connection';

export interface CollegeSettings {
  name: string;
  /** In lower case. */
  domains: string[];
  timeZone: string;
}

export interface Actor {
  id: string;
  name: string;
  role: Role;
  sessionId: string;
}

/** Everyone signed in, all staff, or the members with these ids. */
export type Audience = 'everyone' | 'staff' | string[];

export interface Scope {
  db: Db;
  now: Date;
  college: CollegeSettings;
}

/** A read on behalf of a member. */
export interface Call extends Scope {
  member: Actor;
}

/** A transaction. Its effects outside the database wait for the commit. */
export interface SystemTx extends Scope {
  /** Null in jobs and server commands. */
  member: Actor | null;
  emit(audience: Audience, event: LiveEvent, ids?: LiveIds): void;
  disconnect(sessionIds: string[]): void;
  wakeJob(name: string): void;
}

/** A transaction on behalf of a member. */
export interface Tx extends SystemTx {
  member: Actor;
}
