// The directory of residents and staff.

import { z } from 'zod';
import { roles } from '../rules/roles';
import { page, person, searchQuery } from './fields';
import type { RouteTable } from './route';

const profileCard = person.extend({
  role: z.enum(roles),
  department: z.string().nullable(),
  /** Null unless the member shares it. */
  email: z.string().nullable(),
  /** Null except for staff. */
  room: z.string().nullable(),
  directoryVisible: z.boolean(),
});
export type ProfileCard = z.infer<typeof profileCard>;

const directoryQuery = searchQuery.extend({
  filter: z.enum(['all', 'residents', 'staff']).default('all'),
});
export type DirectoryQuery = z.infer<typeof directoryQuery>;

export const directoryRoutes = {
  'GET /directory': {
    summary: 'Members by name, role, room or department, best match first',
    access: 'member',
    query: directoryQuery,
    response: page(profileCard),
  },
  'GET /directory/:id': { summary: 'One profile card', access: 'member', response: profileCard },
} satisfies RouteTable;
