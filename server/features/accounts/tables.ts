import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { NotifyPrefs } from '@domain/rules/notifications';
import { roles } from '@domain/rules/roles';
import { instant, primaryId } from '@server/platform/database/columns';
import { searchForm, searchKeys } from '@server/platform/database/search';
import { memberKeys } from './search-keys';

export const memberRole = pgEnum('member_role', roles);

export const users = pgTable(
  'users',
  {
    id: primaryId(),
    /** The provider's stable id, bound at the first sign-in. */
    authId: text().unique('users_auth_id'),
    name: text().notNull(),
    email: text().notNull(),
    role: memberRole().notNull(),
    room: text(),
    department: text(),
    photoId: uuid(),
    directoryVisible: boolean().notNull().default(true),
    showEmail: boolean().notNull().default(false),
    roomNoteDismissed: boolean().notNull().default(false),
    /** Only the member's own choices. A category that is absent is on. */
    notifyPrefs: jsonb().$type<Partial<NotifyPrefs>>().notNull().default({}),
    active: boolean().notNull().default(true),
    firstSignInAt: instant(),
    /** Whether an earlier role was a staff one. */
    wasStaff: boolean().notNull().default(false),
    /** A retired account never opens again, and its address can be enrolled anew. */
    retiredAt: instant(),
    createdAt: instant().notNull().defaultNow(),
    sortName: text()
      .notNull()
      .generatedAlwaysAs(searchForm(sql`name`)),
    searchKeys: searchKeys().notNull().generatedAlwaysAs(memberKeys),
  },
  table => [
    uniqueIndex('users_email')
      .on(table.email)
      .where(sql`${table.retiredAt} is null`),
    index('users_active_by_role')
      .on(table.role)
      .where(sql`${table.active}`),
    index('users_by_name').on(table.sortName, table.id),
    index('users_search').using('gin', table.searchKeys).with({ fastupdate: false }),
    check('users_email_lower_case', sql`${table.email} = lower(${table.email})`),
    check('users_retired_inactive', sql`${table.retiredAt} is null or not ${table.active}`),
  ]
);

/** A column that names a member. Members are deactivated, never deleted. */
export const memberId = () => uuid().references(() => users.id);

export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    tokenDigest: text().notNull().unique('sessions_token'),
    userId: memberId().notNull(),
    /** The role in the token. The session is void once the member's role differs. */
    role: memberRole().notNull(),
    expiresAt: instant().notNull(),
  },
  table => [index('sessions_user').on(table.userId)]
);
