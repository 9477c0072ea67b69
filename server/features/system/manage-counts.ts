// Every feature's counts for Manage, in one query.

import { only } from '@server/platform/database/prepared';
import { fromOneRow, presented } from '@server/platform/database/presented';
import type { Feature } from '@server/platform/feature';
import type { Call } from '@server/platform/scope';

function prepareCounts(features: Feature[]) {
  const counts = features.flatMap(feature => Object.entries(feature.manageCounts ?? {}));
  return presented(Object.fromEntries(counts), fromOneRow);
}

let selectCounts: ReturnType<typeof prepareCounts> | undefined;

export async function loadManageCounts(call: Call, features: Feature[]) {
  selectCounts ??= prepareCounts(features);
  return only(await selectCounts(call));
}
