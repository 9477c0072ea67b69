// Signing in and out, and one's own account.

import { z } from 'zod';
import { notifyCategories } from '../rules/notifications';
import { roles } from '../rules/roles';
import { flag, id, person, text } from './fields';
import type { RouteTable } from './route';
import { college } from './system';

/** What both its member and admins see of an account. */
export const account = person.extend({
  email: z.string(),
  role: z.enum(roles),
  room: z.string().nullable(),
  department: z.string().nullable(),
  directoryVisible: z.boolean(),
});

const me = account.extend({
  showEmail: z.boolean(),
  roomNoteDismissed: z.boolean(),
  notifyPrefs: z.record(z.enum(notifyCategories), z.boolean()),
  college,
});
export type Me = z.infer<typeof me>;

const meChange = z
  .object({
    directoryVisible: flag,
    showEmail: flag,
    roomNoteDismissed: flag,
    notifyPrefs: z.partialRecord(z.enum(notifyCategories), flag),
    photoId: id.nullable(),
  })
  .partial();
export type MeChange = z.infer<typeof meChange>;

const session = z.object({ token: z.string(), user: me });
export type Session = z.infer<typeof session>;

const loginValue = text(256, 'This is required');

export const signInRoutes = {
  'GET /auth/authorize': {
    summary: "Sends the browser to the college's login",
    access: 'public',
    query: z.object({
      redirect_uri: loginValue,
      state: loginValue,
      code_challenge: z.base64url().length(43),
      code_challenge_method: z.literal('S256'),
    }),
    status: 302,
  },
  'GET /auth/callback': {
    summary: "Takes the login's answer and returns to the app with a one-time code",
    access: 'public',
    query: z.looseObject({ state: loginValue }),
    status: 302,
  },
  'POST /auth/session': {
    summary: 'Exchanges the one-time code for a session',
    access: 'public',
    body: z.object({ code: loginValue, codeVerifier: loginValue }),
    response: session,
    status: 201,
  },
} satisfies RouteTable;

export const accountRoutes = {
  'DELETE /auth/session': { summary: 'Signs out', access: 'member' },
  'GET /me': { summary: 'My account', access: 'member', response: me },
  'PATCH /me': { summary: 'Changes my choices', access: 'member', body: meChange, response: me },
} satisfies RouteTable;
