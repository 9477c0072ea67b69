import { eq } from 'drizzle-orm';
import type { Me } from '@domain/contract/accounts';
import { allCategoriesOn } from '@domain/rules/notifications';
import { arg, only } from '@server/platform/database/prepared';
import { presented } from '@server/platform/database/presented';
import type { Scope } from '@server/platform/scope';
import { personFields } from './person';
import { users } from './tables';

/** Only for its member and admins: it holds the address and the room. */
export const accountFields = {
  ...personFields,
  email: users.email,
  role: users.role,
  room: users.room,
  department: users.department,
  directoryVisible: users.directoryVisible,
};

const myFields = {
  ...accountFields,
  showEmail: users.showEmail,
  roomNoteDismissed: users.roomNoteDismissed,
  notifyPrefs: users.notifyPrefs,
};

const selectMe = presented(myFields, select => select.from(users).where(eq(users.id, arg('id'))));

export async function loadMe(scope: Scope, id: string): Promise<Me> {
  const me = only(await selectMe(scope, { id }));
  const { name, timeZone } = scope.college;
  return {
    ...me,
    notifyPrefs: { ...allCategoriesOn, ...me.notifyPrefs },
    college: { name, timeZone },
  };
}
