import type { User } from '@domain/contract/people';
import { found } from '@server/platform/http/refusal';
import type { Call } from '@server/platform/scope';
import { presentPerson } from '../accounts/person';
import { selectUser } from '../accounts/queries';
import type { Account } from '../accounts/tables';
import { accountPermissions } from './policy';

const presentUser = (user: Account): User => ({
  ...presentPerson(user),
  email: user.email,
  role: user.role,
  room: user.room,
  department: user.department,
  directoryVisible: user.directoryVisible,
  active: user.active,
  retired: user.retiredAt !== null,
  hasSignedIn: user.firstSignInAt !== null,
  can: accountPermissions(user),
});

export const loadUser = async ({ db }: Call, id: string) =>
  presentUser(found(await selectUser(db, { id }), 'member'));
