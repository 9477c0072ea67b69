// The college's members, as admins manage them.

import { z } from 'zod';
import { limits } from '../rules/limits';
import { roles } from '../rules/roles';
import { mostRosterRows } from '../rules/roster';
import { account } from './accounts';
import { flag, id, optionalText, page, searchQuery, text } from './fields';
import type { RouteTable } from './route';

const user = account.extend({
  active: z.boolean(),
  retired: z.boolean(),
  hasSignedIn: z.boolean(),
  can: z.object({ edit: z.boolean(), changeEmail: z.boolean() }),
});
export type User = z.infer<typeof user>;

export const enrolment = z.object({
  name: text(limits.name, 'Enter a name'),
  email: text(254, 'Enter an e-mail address')
    .toLowerCase()
    .pipe(z.email("That doesn't look like an e-mail address")),
  role: z.enum(roles, 'Choose a role'),
  room: optionalText(limits.name).nullish(),
  department: optionalText(limits.name).nullish(),
});
export type Enrolment = z.infer<typeof enrolment>;

const userChange = enrolment.extend({ active: flag, directoryVisible: flag }).partial();
export type UserChange = z.infer<typeof userChange>;

const userQuery = searchQuery.extend({
  filter: z.enum(['all', 'residents', 'staff', 'inactive']).default('all'),
});
export type UserQuery = z.infer<typeof userQuery>;

const rosterMember = user.pick({
  name: true,
  email: true,
  role: true,
  room: true,
  department: true,
});
export type RosterMember = z.infer<typeof rosterMember>;

const rosterRow = rosterMember.extend({ row: z.int() });

const rosterReport = z.object({
  added: z.array(rosterRow),
  changed: z.array(rosterRow.extend({ id, before: rosterMember })),
  unchanged: z.array(rosterRow.extend({ id })),
  missing: z.array(rosterMember.extend({ id })),
  /** Those in the file whose accounts are deactivated. An import doesn't restore them. */
  inactive: z.array(rosterMember.extend({ id })),
  problems: z.array(z.object({ row: z.int(), message: z.string() })),
});
export type RosterReport = z.infer<typeof rosterReport>;

export const peopleRoutes = {
  'GET /users': {
    summary: 'Members, best match first',
    access: 'admin',
    query: userQuery,
    response: page(user),
  },
  'POST /users': {
    summary: 'Enrols a member',
    access: 'admin',
    body: enrolment,
    response: user,
    status: 201,
  },
  'GET /users/:id': { summary: 'One member', access: 'admin', response: user },
  'PATCH /users/:id': {
    summary: 'Edits, deactivates or restores a member, or changes their role',
    access: 'admin',
    body: userChange,
    response: user,
  },
  'POST /users/:id/retire': {
    summary: 'Closes an account for good, so that its address can be enrolled anew',
    access: 'admin',
    response: user,
  },
  'POST /users/import': {
    summary: 'Previews a roster in .xlsx or CSV, or applies all of it',
    access: 'admin',
    query: z.object({ apply: z.enum(['true', 'false'], 'Give true or false').default('false') }),
    upload: true,
    response: rosterReport,
  },
  'POST /users/standing': {
    summary: 'Deactivates or restores several members, all or none',
    access: 'admin',
    body: z.object({
      ids: z.array(id).min(1, 'Tick at least one person').max(mostRosterRows),
      active: flag,
    }),
  },
} satisfies RouteTable;
