import { eq, sql } from 'drizzle-orm';
import type { User, UserQuery } from '@domain/contract/people';
import { accountAbilities } from '@domain/rules/people';
import { mapPage } from '@server/platform/database/paging';
import { arg } from '@server/platform/database/prepared';
import { presented, type Presented } from '@server/platform/database/presented';
import { found } from '@server/platform/http/refusal';
import type { Call } from '@server/platform/scope';
import { accountFields } from '../accounts/queries';
import { memberFinder, memberGroup } from '../accounts/search';
import { users } from '../accounts/tables';

const userFields = {
  ...accountFields,
  active: users.active,
  retired: sql<boolean>`${users.retiredAt} is not null`,
  hasSignedIn: sql<boolean>`${users.firstSignInAt} is not null`,
  wasStaff: users.wasStaff,
};
export type Account = Presented<typeof userFields>;

const byId = eq(users.id, arg('id'));
const selectUser = presented(userFields, select => select.from(users).where(byId));

export const lockUser = presented(userFields, select =>
  select.from(users).where(byId).for('no key update')
);

const findUsers = memberFinder(
  'admin',
  userFields,
  sql`${arg('filter')} in ('all', case when ${users.active} then ${memberGroup} else 'inactive' end)`
);

function present(account: Account): User {
  const { wasStaff: _onlyForTheRule, ...user } = account;
  return { can: accountAbilities(account), ...user };
}

export const loadUser = async (call: Call, id: string) =>
  present(found(await selectUser(call, { id }), 'member'));

export const listUsers = async (call: Call, query: UserQuery) =>
  mapPage(await findUsers(call, query), present);
