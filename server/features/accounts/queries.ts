import { eq } from 'drizzle-orm';
import type { Me } from '@domain/contract/accounts';
import { allCategoriesOn } from '@domain/rules/notifications';
import { arg, only, prepared } from '@server/platform/database/prepared';
import type { Scope } from '@server/platform/scope';
import { presentPerson } from './person';
import { accountColumns, users, type Account } from './tables';

export const selectUser = prepared(db =>
  db
    .select(accountColumns)
    .from(users)
    .where(eq(users.id, arg('id')))
);

type Shown =
  'id' | 'name' | 'photoId' | 'email' | 'role' | 'room' | 'department' | 'directoryVisible';

/** Only for its member and admins: it holds the address and the room. */
export const presentAccount = (user: Pick<Account, Shown>) => ({
  ...presentPerson(user),
  email: user.email,
  role: user.role,
  room: user.room,
  department: user.department,
  directoryVisible: user.directoryVisible,
});

export async function loadMe({ db, college }: Scope, id: string): Promise<Me> {
  const user = only(await selectUser(db, { id }));
  return {
    ...presentAccount(user),
    showEmail: user.showEmail,
    roomNoteDismissed: user.roomNoteDismissed,
    notifyPrefs: { ...allCategoriesOn, ...user.notifyPrefs },
    college: { name: college.name, timeZone: college.timeZone },
  };
}
