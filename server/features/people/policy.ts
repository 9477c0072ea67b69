import { isStaff } from '@domain/rules/roles';
import type { Account } from '../accounts/tables';

type History = Pick<Account, 'retiredAt' | 'firstSignInAt' | 'role' | 'wasStaff'>;

/**
 * A new address hands an account to another login, so it must hold nothing. A staff account can
 * hold something before its first sign-in: a case may name it as a reader.
 */
export const accountPermissions = ({ retiredAt, firstSignInAt, role, wasStaff }: History) => ({
  edit: !retiredAt,
  changeEmail: !retiredAt && !firstSignInAt && !isStaff(role) && !wasStaff,
});
