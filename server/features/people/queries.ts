import type { User } from '@domain/contract/people';
import { found } from '@server/platform/http/refusal';
import type { Call } from '@server/platform/scope';
import { presentPerson } from '../accounts/person';
import { selectUser } from '../accounts/queries';

export async function loadUser({ db }: Call, id: string): Promise<User> {
  const user = found(await selectUser(db, { id }), 'member');
  const { email, role, room, department, directoryVisible, active } = user;
  return { ...presentPerson(user), email, role, room, department, directoryVisible, active };
}
