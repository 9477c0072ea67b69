import { sql } from 'drizzle-orm';
import type { User, UserQuery } from '@domain/contract/people';
import { arg } from '@server/platform/database/prepared';
import { found } from '@server/platform/http/refusal';
import type { Call } from '@server/platform/scope';
import { personColumns } from '../accounts/person';
import { presentAccount, selectUser } from '../accounts/queries';
import { memberFinder, memberGroup } from '../accounts/search';
import { users, type Account } from '../accounts/tables';
import { accountPermissions } from './policy';

const userColumns = {
  ...personColumns(users),
  email: users.email,
  role: users.role,
  room: users.room,
  department: users.department,
  directoryVisible: users.directoryVisible,
  active: users.active,
  retiredAt: users.retiredAt,
  firstSignInAt: users.firstSignInAt,
  wasStaff: users.wasStaff,
};

const findUsers = memberFinder(
  'admin',
  userColumns,
  sql`${arg('filter')} in ('all', case when ${users.active} then ${memberGroup} else 'inactive' end)`
);

const presentUser = (user: Pick<Account, keyof typeof userColumns>): User => ({
  ...presentAccount(user),
  active: user.active,
  retired: user.retiredAt !== null,
  hasSignedIn: user.firstSignInAt !== null,
  can: accountPermissions(user),
});

export const loadUser = async ({ db }: Call, id: string) =>
  presentUser(found(await selectUser(db, { id }), 'member'));

export const listUsers = ({ db }: Call, query: UserQuery) => findUsers(db, query, presentUser);
