// JSON logs. They name routes and faults, never members, addresses or what anyone wrote.

import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';
import { unwrapFault } from './database/faults';

export type Log = Logger;

function describeFault(error: unknown) {
  const fault = unwrapFault(error);
  if (!(fault instanceof Error)) return { type: typeof fault };
  const frames = fault.stack?.slice(String(fault).length).trim();
  // The messages of failed queries quote their values.
  if (fault instanceof pg.DatabaseError) {
    const { code, table, column, constraint, routine } = fault;
    return { type: 'DatabaseError', code, table, column, constraint, routine, frames };
  }
  return { type: fault.name, message: fault.message, frames };
}

export const createLog = (level: string, destination?: DestinationStream): Log =>
  pino({ level, serializers: { err: describeFault } }, destination);
