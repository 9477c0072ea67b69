// Refusals that requests, cases and expenses share.

import type { Side } from '@domain/rules/queues';
import type { Viewer } from '@domain/rules/roles';
import { conflict, notFound } from '@server/platform/http/refusal';
import type { Call } from '@server/platform/scope';

/** Makes a finder that gives the row with the caller's side of it, or 404 if they have none. */
export const sidedBy =
  <Fields>(sideOf: (viewer: Viewer, record: Fields) => Side | null, thing: string) =>
  <Row extends Fields>({ member }: Call, [row]: Row[]) => {
    const side = row && sideOf(member, row);
    if (!side) throw notFound(thing);
    return { ...row, side };
  };

interface Versioned {
  version: number;
  changedById: string | null;
  lastChange: string;
}

/** Tells the second of two people who act on one record what the first did. */
export function refuseIfOvertaken({ member }: Call, record: Versioned, seen = record.version) {
  if (seen === record.version || record.changedById === member.id) return;
  throw conflict(
    'changed',
    `${record.lastChange} while you had this open. Check it and try again.`
  );
}
