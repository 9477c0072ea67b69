// The trail of staff actions.

import { z } from 'zod';
import { id, instant, page, pageQuery, person } from './fields';
import type { RouteTable } from './route';

const auditEntry = z.object({
  id,
  action: z.string(),
  summary: z.string(),
  /** Null for a server command. */
  actor: person.nullable(),
  at: instant,
});
export type AuditEntry = z.infer<typeof auditEntry>;

export const auditRoutes = {
  'GET /audit': {
    summary: 'Staff actions, newest first: all, or those by or about one member',
    access: 'admin',
    query: pageQuery.extend({ memberId: id.optional() }),
    response: page(auditEntry),
  },
} satisfies RouteTable;
