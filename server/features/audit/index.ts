// The trail of staff actions, as admins read it.

import { auditRoutes } from '@domain/contract/audit';
import type { Feature } from '@server/platform/feature';
import { implement } from '@server/platform/http/handlers';
import { listAuditEntries } from './queries';

export const auditFeature: Feature = {
  routes: implement(auditRoutes, { 'GET /audit': call => listAuditEntries(call, call.query) }),
};
