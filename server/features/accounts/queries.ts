import { eq } from 'drizzle-orm';
import type { Me } from '@domain/contract/accounts';
import { allCategoriesOn } from '@domain/rules/notifications';
import { arg, only, prepared } from '@server/platform/database/prepared';
import type { Scope } from '@server/platform/scope';
import { presentPerson } from './person';
import { accountColumns, users } from './tables';

export const selectUser = prepared(db =>
  db
    .select(accountColumns)
    .from(users)
    .where(eq(users.id, arg('id')))
);

export async function loadMe({ db, college }: Scope, id: string): Promise<Me> {
  const user = only(await selectUser(db, { id }));
  return {
    ...presentPerson(user),
    email: user.email,
    role: user.role,
    room: user.room,
    department: user.department,
    directoryVisible: user.directoryVisible,
    showEmail: user.showEmail,
    roomNoteDismissed: user.roomNoteDismissed,
    notifyPrefs: { ...allCategoriesOn, ...user.notifyPrefs },
    college: { name: college.name, timeZone: college.timeZone },
  };
}
