import { eq } from 'drizzle-orm';
import { sideOf } from '@domain/rules/queues';
import { arg } from '@server/platform/database/prepared';
import { presented } from '@server/platform/database/presented';
import type { Call } from '@server/platform/scope';
import { sidedBy } from '../queues/policy';
import { requests } from './tables';

export const withSide = sidedBy(sideOf, 'request');

const selectOwner = presented({ userId: requests.userId }, select =>
  select.from(requests).where(eq(requests.id, arg('id')))
);

export const mayReadRequest = async (call: Call, id: string) =>
  (await selectOwner(call, { id })).some(request => sideOf(call.member, request));
