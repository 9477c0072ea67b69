// What a feature gives the server.

import type { SQL } from 'drizzle-orm';
import type { Role } from '@domain/rules/roles';
import type { Route } from './http/handlers';
import type { Job } from './jobs';
import type { Call, SystemTx } from './scope';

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
  /** The figures beside the parts of Manage, made with `countOf`. All staff get all of them. */
  manageCounts?: Record<string, SQL<number>>;
  /** Runs in the transaction that deactivates or restores a member, or changes their role. */
  onStandingChange?: (tx: SystemTx, change: StandingChange) => Promise<void>;
}
