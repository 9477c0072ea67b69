import type { users } from '../accounts/tables';

type Account = Pick<typeof users.$inferSelect, 'retiredAt' | 'firstSignInAt'>;

/** Once an account has been used, a new address could hand what it holds to another login. */
export const accountPermissions = ({ retiredAt, firstSignInAt }: Account) => ({
  edit: !retiredAt,
  changeEmail: !retiredAt && !firstSignInAt,
});
