// Tells database errors apart. Drizzle wraps the driver's error as its cause.

import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

export const unwrapFault = (error: unknown) =>
  error instanceof DrizzleQueryError ? error.cause : error;

function databaseError(error: unknown) {
  const fault = unwrapFault(error);
  return fault instanceof pg.DatabaseError ? fault : undefined;
}

export const isDeadlock = (error: unknown) => databaseError(error)?.code === '40P01';

// PostgreSQL's codes for a lost or refused connection, a lack of resources, and a shutdown.
const outageCodes = /^(08|28|3D|53|55000|57)/;

/** Whether the database could not be reached, as against refusing a statement. */
export function isOutage(error: unknown) {
  if (!(error instanceof DrizzleQueryError) || error.cause instanceof TypeError) return false;
  const refused = databaseError(error);
  return !refused || outageCodes.test(refused.code ?? '');
}

/** For `.catch`: turns the breach of one named constraint into a refusal. */
export const onBreach = (constraint: string, refusal: () => Error) => (error: unknown) => {
  throw databaseError(error)?.constraint === constraint ? refusal() : error;
};

export function describeUnreachable(url: string, error: unknown) {
  const fault = unwrapFault(error) as NodeJS.ErrnoException;
  return (
    `Can't use PostgreSQL at ${new URL(url).host || 'its local socket'} (${fault.message || fault.code}).\n` +
    'Start it, or set DATABASE_URL, for example postgres://user:password@localhost:5432/verandah'
  );
}
