// The college's members, as admins manage them.

import { z } from 'zod';
import { limits } from '../rules/limits';
import { roles } from '../rules/roles';
import { flag, optionalText, person, text } from './fields';
import type { RouteTable } from './route';

const user = person.extend({
  email: z.string(),
  role: z.enum(roles),
  room: z.string().nullable(),
  department: z.string().nullable(),
  directoryVisible: z.boolean(),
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

export const peopleRoutes = {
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
} satisfies RouteTable;
