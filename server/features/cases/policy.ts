import { sql } from 'drizzle-orm';
import { caseSideOf } from '@domain/rules/cases';
import { callerId } from '@server/platform/database/prepared';
import { sidedBy } from '../queues/policy';
import { cases } from './tables';

export const withSide = sidedBy(caseSideOf, 'case');

/** For a caller who is on staff. */
export const readable = sql`(${cases.readerIds} is null or ${callerId} = any(${cases.readerIds}))`;
