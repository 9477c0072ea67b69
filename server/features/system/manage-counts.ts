// Every feature's counts for Manage, in one query.

import { sql } from 'drizzle-orm';
import { only, prepared } from '@server/platform/database/prepared';
import type { Feature } from '@server/platform/feature';
import type { Call } from '@server/platform/scope';

function prepareCounts(features: Feature[]) {
  const columns = features
    .flatMap(feature => Object.entries(feature.manageCounts ?? {}))
    .map(([name, count]) => [name, sql`(${count})`.mapWith(Number)] as const);
  return prepared(db => db.select(Object.fromEntries(columns)).from(sql`(select) as one_row`));
}

let selectCounts: ReturnType<typeof prepareCounts> | undefined;

export async function loadManageCounts({ db, member, now }: Call, features: Feature[]) {
  selectCounts ??= prepareCounts(features);
  return only(await selectCounts(db, { memberId: member.id, now }));
}
