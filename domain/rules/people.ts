// What an admin may change about an account.

import { isStaff, type Role } from './roles';

interface History {
  role: Role;
  retired: boolean;
  hasSignedIn: boolean;
  wasStaff?: boolean;
}

/**
 * A new address hands an account to another login, so it must hold nothing. A staff account can
 * hold something before its first sign-in: a case may name it as a reader.
 */
export const accountAbilities = ({ role, retired, hasSignedIn, wasStaff }: History) => ({
  edit: !retired,
  changeEmail: !retired && !hasSignedIn && !isStaff(role) && !wasStaff,
});
