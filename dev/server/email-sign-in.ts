// Stands in for the college's login: an enrolled address is all that it asks.

import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { signInRoutes } from '@domain/contract/accounts';
import { text } from '@domain/contract/fields';
import { openSession } from '@server/features/accounts/sessions';
import { users } from '@server/features/accounts/tables';
import { refuseStranger } from '@server/features/sign-in/admission';
import type { Db } from '@server/platform/database/connection';
import type { Feature } from '@server/platform/feature';
import { implement } from '@server/platform/http/handlers';
import type { Scope } from '@server/platform/scope';
import { testLogins } from '../college';

export const enrolTestLogins = (db: Db) =>
  db
    .insert(users)
    .values([...testLogins])
    .onConflictDoNothing();

export async function sessionByEmail(scope: Scope, email: string) {
  const [member] = await scope.db
    .select()
    .from(users)
    .where(and(eq(users.email, email.toLowerCase()), users.active));
  if (!member) throw refuseStranger();
  const hasFixedToken = testLogins.some(({ id }) => id === member.id);
  return openSession(scope, member, hasFixedToken ? 'test-login' : undefined);
}

const routes = {
  'POST /auth/session': {
    ...signInRoutes['POST /auth/session'],
    body: z.object({ email: text(254, 'Enter an address') }),
  },
};

export const emailSignIn: Feature = {
  routes: implement(routes, {
    'POST /auth/session': call => sessionByEmail(call, call.body.email),
  }),
};
