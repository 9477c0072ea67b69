import { and, eq, sql } from 'drizzle-orm';
import type { DirectoryQuery, ProfileCard } from '@domain/contract/directory';
import { sharedDetails } from '@domain/rules/directory';
import { isStaff } from '@domain/rules/roles';
import { mapPage } from '@server/platform/database/paging';
import { arg } from '@server/platform/database/prepared';
import { presented, type Presented } from '@server/platform/database/presented';
import { found } from '@server/platform/http/refusal';
import type { Call } from '@server/platform/scope';
import { inDirectory } from '../accounts/policy';
import { accountFields } from '../accounts/queries';
import { memberFinder, memberGroup } from '../accounts/search';
import { users } from '../accounts/tables';

const cardFields = { ...accountFields, showEmail: users.showEmail };

const listed = and(inDirectory, sql`${arg('filter')} in ('all', ${memberGroup})`);

const findAsResident = memberFinder('resident', cardFields, listed);
const findAsStaff = memberFinder('staff', cardFields, listed);

const selectCard = presented(cardFields, select =>
  select.from(users).where(and(eq(users.id, arg('id')), inDirectory))
);

function present({ member }: Call, account: Presented<typeof cardFields>): ProfileCard {
  const { id, name, photoUrl, role, department, directoryVisible } = account;
  const { email, room } = sharedDetails(member.role, account);
  return { id, name, photoUrl, role, department, directoryVisible, email, room };
}

export const loadCard = async (call: Call, id: string) =>
  present(call, found(await selectCard(call, { id }), 'person'));

export async function searchDirectory(call: Call, query: DirectoryQuery) {
  const find = isStaff(call.member.role) ? findAsStaff : findAsResident;
  return mapPage(await find(call, query), account => present(call, account));
}
