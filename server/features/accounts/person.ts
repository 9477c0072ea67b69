// A member as others see them beside a post, a request or a sign-up.

import { eq, type Column, type SQL } from 'drizzle-orm';
import type { Person } from '@domain/contract/fields';
import { arg, only, prepared } from '@server/platform/database/prepared';
import { jsonOf, lookUp } from '@server/platform/database/presented';
import type { Scope } from '@server/platform/scope';
import { urlOfFile } from '../files/urls';
import { users } from './tables';

export const personFields = { id: users.id, name: users.name, photoUrl: urlOfFile(users.photoId) };

export const personOf = <MemberId extends Column>(memberId: MemberId) =>
  lookUp(jsonOf(personFields), users, eq(users.id, memberId)) as SQL<
    MemberId['_']['notNull'] extends true ? Person : Person | null
  >;

export const nameOf = (memberId: Column) => lookUp(users.name, users, eq(users.id, memberId));

const selectName = prepared(db =>
  db
    .select({ name: users.name })
    .from(users)
    .where(eq(users.id, arg('id')))
);

export const loadName = async (scope: Scope, id: string) =>
  only(await selectName(scope, { id })).name;
