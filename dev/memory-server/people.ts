// Members, as the directory and admins see them.

import type { Me } from '@domain/contract/accounts';
import type { AuditEntry } from '@domain/contract/audit';
import type { Enrolment, RosterMember, User, UserQuery } from '@domain/contract/people';
import { sharedDetails } from '@domain/rules/directory';
import { accountAbilities } from '@domain/rules/people';
import { isStaff } from '@domain/rules/roles';
import { byId, newId, now, pageOf, personOf, type MemoryHandlers } from './handlers';

type Account = Me & Partial<Pick<User, 'active' | 'retired' | 'hasSignedIn'>>;

const userOf = ({ active = true, retired = false, hasSignedIn = true, ...account }: Account) => ({
  ...account,
  active,
  retired,
  hasSignedIn,
  can: accountAbilities({ ...account, retired, hasSignedIn }),
});

function matches({ name, role, room, department, active }: User, { q, filter }: UserQuery) {
  const group = active ? (isStaff(role) ? 'staff' : 'residents') : 'inactive';
  const words = [name, role, room, department].join(' ').toLowerCase();
  return ['all', group].includes(filter) && words.includes(q.toLowerCase());
}

export function peopleInMemory(accounts: Account[]) {
  const trail: AuditEntry[] = [];
  /** The rows of whatever file is uploaded next. */
  const roster: RosterMember[] = [];
  const users = () => accounts.map(userOf);
  const visibleTo = ({ id, role }: Me) =>
    users().filter(
      user => user.active && (user.directoryVisible || isStaff(role) || user.id === id)
    );
  const cardOf = (viewer: Me, user: Me) => ({ ...user, ...sharedDetails(viewer.role, user) });

  function change(actor: Me, id: string, fields: Partial<Account>) {
    const user = userOf(Object.assign(byId(accounts, id), fields));
    trail.unshift({
      id: newId(),
      action: 'user.edited',
      summary: `Edited ${user.name}`,
      actor: personOf(actor),
      at: now(),
    });
    return user;
  }

  function enrol(actor: Me, { room = null, department = null, ...details }: Enrolment) {
    const defaults = {
      photoUrl: null,
      directoryVisible: true,
      showEmail: false,
      hasSignedIn: false,
    };
    const account = { ...actor, ...defaults, ...details, room, department, id: newId() };
    accounts.push(account);
    return userOf(account);
  }

  const handlers: MemoryHandlers = {
    'GET /directory': ({ member, query }) =>
      pageOf(
        visibleTo(member)
          .filter(user => matches(user, query))
          .map(user => cardOf(member, user)),
        query
      ),
    'GET /directory/:id': ({ member, params }) =>
      cardOf(member, byId(visibleTo(member), params.id)),
    'GET /users': ({ query }) =>
      pageOf(
        users().filter(user => matches(user, query)),
        query
      ),
    'POST /users': ({ member, body }) => enrol(member, body),
    'GET /users/:id': ({ params }) => byId(users(), params.id),
    'PATCH /users/:id': ({ member, params, body }) => change(member, params.id, body),
    'POST /users/:id/retire': ({ member, params }) =>
      change(member, params.id, { active: false, retired: true }),
    'POST /users/standing': ({ member, body: { ids, active } }) =>
      ids.forEach(id => change(member, id, { active })),
    'POST /users/import': ({ member, query }) => {
      const rows = roster.map((listed, index) => ({
        ...listed,
        row: index + 2,
        id: accounts.find(({ email }) => email === listed.email)?.id ?? '',
      }));
      const added = rows.filter(({ id }) => !id);
      const missing = users().filter(
        user =>
          user.active &&
          rows.some(({ role }) => role === user.role) &&
          !rows.some(({ id }) => id === user.id)
      );
      if (query.apply === 'true') added.forEach(listed => enrol(member, listed));
      return {
        added,
        missing,
        unchanged: rows.filter(({ id }) => id),
        changed: [],
        inactive: [],
        problems: [],
      };
    },
    'GET /audit': ({ query }) => pageOf(trail, query),
  };
  return { handlers, roster };
}
