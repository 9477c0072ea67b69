// A claim's way from submitted to paid.

import { eq } from 'drizzle-orm';
import type { Payment } from '@domain/contract/expenses';
import { expenseActions, receiptNeeded } from '@domain/rules/expenses';
import { dollars } from '@domain/rules/money';
import { excerptOf } from '@domain/rules/text';
import { arg, args, prepared } from '@server/platform/database/prepared';
import { invalid } from '@server/platform/http/refusal';
import type { Tx } from '@server/platform/scope';
import { audit } from '../audit/record';
import { notify } from '../notifications/notify';
import { watchersOf } from '../queues/alerts';
import { holdFor } from './policy';
import { expenses } from './tables';

const updateClaim = prepared(db =>
  db
    .update(expenses)
    .set({
      ...args('state', 'changedById', 'submittedAt'),
      ...args('reviewerId', 'reviewNote', 'paidAt', 'paymentReference'),
    })
    .where(eq(expenses.id, arg('id')))
);

async function saveClaim(tx: Tx, claim: typeof expenses.$inferSelect) {
  await updateClaim(tx, { ...claim, changedById: tx.member.id });
  tx.emit('staff', 'expenses:updated', { expenseId: claim.id });
  tx.emit([claim.userId], 'expenses:updated', { expenseId: claim.id });
}

export async function submitClaim(tx: Tx, id: string) {
  const draft = await holdFor(tx, 'submit', id);
  if (!draft.receiptId) throw invalid('receiptId', receiptNeeded);
  await saveClaim(tx, { ...draft, state: 'submitted', submittedAt: tx.now });
  await notify(tx, await watchersOf(tx, 'expenses', draft.userId), {
    category: 'expenses',
    title: `New claim from ${tx.member.name}`,
    body: `${dollars(draft.amountCents)} · ${excerptOf(draft.description)}`,
    link: `/manage/expenses/${id}`,
    sourceId: id,
  });
  return id;
}

export async function decideClaim(
  tx: Tx,
  action: 'approve' | 'reject' | 'pay',
  id: string,
  { note }: { note?: string }
) {
  const claim = await holdFor(tx, action, id);
  const state = expenseActions[action].done;
  await saveClaim(tx, {
    ...claim,
    state,
    ...(action === 'pay'
      ? { paidAt: tx.now, paymentReference: note || null }
      : { reviewerId: tx.member.id, reviewNote: note || null }),
  });
  const [amount, purpose] = [dollars(claim.amountCents), excerptOf(claim.description)];
  await notify(tx, [claim.userId], {
    category: 'expenses',
    title: `Your claim for ${amount} was ${state}`,
    body: purpose,
    link: `/expenses/${id}`,
    sourceId: id,
  });
  await audit(tx, `expense.${state}`, id, `Marked ${amount} for “${purpose}” ${state}`);
  return id;
}

/** In the order of their ids, so that two payments that overlap can't deadlock. */
export async function payClaims(tx: Tx, { ids, reference }: Payment) {
  for (const id of [...new Set(ids)].sort()) await decideClaim(tx, 'pay', id, { note: reference });
}
