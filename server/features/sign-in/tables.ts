import { jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '@server/platform/database/columns';
import type { Identity } from './identity';

/** A browser that is away at the college's login. */
export const loginAttempts = pgTable('login_attempts', {
  state: text().primaryKey(),
  nonce: text().notNull(),
  verifier: text().notNull(),
  appState: text().notNull(),
  appChallenge: text().notNull(),
  returnAddress: text().notNull(),
  expiresAt: instant().notNull(),
});

/** A finished login that the app has yet to exchange for a session. */
export const loginCodes = pgTable('login_codes', {
  codeDigest: text().primaryKey(),
  appChallenge: text().notNull(),
  /** Null when the provider didn't vouch for a college account. */
  identity: jsonb().$type<Identity>(),
  expiresAt: instant().notNull(),
});
