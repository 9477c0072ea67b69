import { and, eq, sql } from 'drizzle-orm';
import type { DirectoryQuery, ProfileCard } from '@domain/contract/directory';
import { sharedDetails } from '@domain/rules/directory';
import { isStaff } from '@domain/rules/roles';
import { arg, prepared, type RowOf } from '@server/platform/database/prepared';
import { found } from '@server/platform/http/refusal';
import type { Actor, Call } from '@server/platform/scope';
import { personColumns, presentPerson } from '../accounts/person';
import { inDirectory, viewerArgs } from '../accounts/policy';
import { memberFinder, memberGroup } from '../accounts/search';
import { users } from '../accounts/tables';

const cardColumns = {
  ...personColumns(users),
  role: users.role,
  department: users.department,
  email: users.email,
  showEmail: users.showEmail,
  room: users.room,
  directoryVisible: users.directoryVisible,
};

const listed = and(inDirectory, sql`${arg('filter')} in ('all', ${memberGroup})`);

const findAsResident = memberFinder('resident', cardColumns, listed);
const findAsStaff = memberFinder('staff', cardColumns, listed);

const selectCard = prepared(db =>
  db
    .select(cardColumns)
    .from(users)
    .where(and(eq(users.id, arg('id')), inDirectory))
);

const presentCard = (viewer: Actor, row: RowOf<typeof selectCard>): ProfileCard => ({
  ...presentPerson(row),
  ...sharedDetails(viewer.role, row),
  role: row.role,
  department: row.department,
  directoryVisible: row.directoryVisible,
});

export const loadCard = async ({ db, member }: Call, id: string) =>
  presentCard(member, found(await selectCard(db, { id, ...viewerArgs(member) }), 'person'));

export function searchDirectory({ db, member }: Call, query: DirectoryQuery) {
  const find = isStaff(member.role) ? findAsStaff : findAsResident;
  return find(db, { ...query, ...viewerArgs(member) }, row => presentCard(member, row));
}
