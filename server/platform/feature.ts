// What a feature gives the server.

import type { SQL } from 'drizzle-orm';
import type { Role } from '@domain/rules/roles';
import type { Route } from './http/handlers';
import type { Job } from './jobs';
import type { Call, Tx } from './scope';

interface Standing {
  role: Role;
  active: boolean;
}

export interface StandingChange {
  memberId: string;
  before: Standing;
  after: Standing;
}

export interface Feature {
  routes: Route[];
  jobs?: Job[];
  /** For each kind of record that holds files: may this member read that record? */
  fileReaders?: Record<string, (call: Call, recordId: string) => Promise<boolean>>;
  /** Counting subqueries for Manage. They may use the arguments `memberId` and `now`. */
  manageCounts?: Record<string, SQL>;
  /** Runs in the transaction that deactivates or restores a member, or changes their role. */
  onStandingChange?: (tx: Tx, change: StandingChange) => Promise<void>;
}
