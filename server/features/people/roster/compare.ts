// Compares a roster with the members enrolled. No I/O.

import { enrolment, type RosterMember, type RosterReport } from '@domain/contract/people';
import { roles, type Role } from '@domain/rules/roles';
import { roleAfterImport, rosterFields } from '@domain/rules/roster';
import { excerptOf } from '@domain/rules/text';
import type { CollegeSettings } from '@server/platform/scope';
import { addressProblem } from '../../accounts/policy';
import type { RosterRow } from './rows';

type Enrolled = RosterMember & { id: string; active: boolean };

const roleSpellings: Record<Role, RegExp> = {
  resident: /^(residents?|students?)?$/i,
  staff: /^staff( member)?$/i,
  counsellor: /^counsell?or$/i,
  admin: /^admin(istrator)?$/i,
};

function roleIn({ role: cell }: RosterRow) {
  const typed = cell.normalize('NFKC').replace(/\.$/, '');
  return roles.find(role => roleSpellings[role].test(typed));
}

const labels: Record<string, string> = {
  name: 'Name',
  email: 'Email',
  room: 'Room',
  department: 'Department',
};
const quoted = (cell: string) => `“${excerptOf(cell, 60)}”`;

/** The member as the row would leave them, or what is wrong with the row. */
function memberFrom(
  row: RosterRow,
  college: CollegeSettings,
  before?: RosterMember
): RosterMember | string {
  if (row.flaw) return row.flaw;
  const role = roleIn(row);
  if (!role) return `${quoted(row.role)} isn't a role. Use one of: ${roles.join(', ')}.`;

  const { data, error } = enrolment.safeParse({
    name: before && !row.nameIsWhole ? before.name : row.name,
    email: row.email,
    role: before ? roleAfterImport(before.role, role) : role,
    room: row.room || before?.room,
    department: row.department || before?.department,
  });
  if (error) {
    const [{ path: [field] = [], message = '' } = {}] = error.issues;
    const subject = field === 'email' && row.email ? quoted(row.email) : labels[String(field)];
    return `${subject}: ${message}`;
  }
  const problem = addressProblem(college, data.email);
  if (problem) return `${quoted(row.email)}: ${problem}`;
  return { ...data, room: data.room ?? null, department: data.department ?? null };
}

export function compareRoster(rows: RosterRow[], enrolled: Enrolled[], college: CollegeSettings) {
  const report: RosterReport = {
    added: [],
    changed: [],
    unchanged: [],
    missing: [],
    inactive: [],
    problems: [],
  };
  const accounts = new Map(
    enrolled.map(({ id, active, ...before }) => [before.email, { id, active, before }])
  );
  const firstRows = new Map<string, number>();

  for (const listed of rows) {
    const { row } = listed;
    const email = listed.email.toLowerCase();
    const account = accounts.get(email);
    const earlier = email && firstRows.get(email);
    if (!earlier) firstRows.set(email, row);
    const member = earlier
      ? `${quoted(email)} is also in row ${earlier}`
      : memberFrom(listed, college, account?.before);

    if (typeof member === 'string') report.problems.push({ row, message: member });
    else if (!account) report.added.push({ ...member, row });
    else {
      const { id, active, before } = account;
      if (!active) report.inactive.push({ ...member, id });
      if (rosterFields.some(field => member[field] !== before[field])) {
        report.changed.push({ ...member, row, id, before });
      } else report.unchanged.push({ ...member, row, id });
    }
  }

  const listedRoles = new Set(rows.map(roleIn));
  for (const [email, { id, active, before }] of accounts) {
    if (active && listedRoles.has(before.role) && !firstRows.has(email)) {
      report.missing.push({ ...before, id });
    }
  }
  return report;
}
