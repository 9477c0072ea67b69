// Routes about the server and the college as a whole.

import { z } from 'zod';
import type { RouteTable } from './route';

export const college = z.object({ name: z.string(), timeZone: z.string() });

export const systemRoutes = {
  'GET /health': {
    summary: '200 when the database answers',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  },
  'GET /college': { summary: "The college's name and zone", access: 'public', response: college },
  'GET /openapi.json': {
    summary: 'This description of the API',
    access: 'public',
    response: z.record(z.string(), z.unknown()),
  },
  'GET /manage/counts': {
    summary: 'How much is waiting in each part of Manage, for this staff member',
    access: 'staff',
    response: z.record(z.string(), z.int()),
  },
} satisfies RouteTable;
