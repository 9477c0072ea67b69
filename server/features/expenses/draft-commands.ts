// Drafts, which nobody but their member hears of.

import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { ExpenseInput } from '@domain/contract/expenses';
import { dayIn } from '@domain/rules/college-time';
import { expenseDateProblem } from '@domain/rules/expenses';
import { arg, args, prepared } from '@server/platform/database/prepared';
import { invalid } from '@server/platform/http/refusal';
import type { Tx } from '@server/platform/scope';
import { attachFiles, detachFiles } from '../files/attachments';
import { holdFor } from './policy';
import { expenses } from './tables';

const typed = args('date', 'amountCents', 'category', 'description');

const insertDraft = prepared(db =>
  db
    .insert(expenses)
    .values({ ...typed, ...args('id', 'userId', 'createdAt') })
    .onConflictDoNothing()
);

const updateDraft = prepared(db =>
  db
    .update(expenses)
    .set({ ...typed, receiptId: arg('receiptId') })
    .where(eq(expenses.id, arg('id')))
);

function checkDate({ college, now }: Tx, date: string) {
  const problem = expenseDateProblem(date, dayIn(college.timeZone, now));
  if (problem) throw invalid('date', problem);
}

const hint = (tx: Tx, expenseId: string) =>
  tx.emit([tx.member.id], 'expenses:updated', { expenseId });

const attachReceipt = (tx: Tx, recordId: string, receiptId: string | null) =>
  attachFiles(tx, {
    kind: 'expense',
    recordId,
    fileIds: receiptId ? [receiptId] : [],
    field: 'receiptId',
    accept: 'either',
  });

export async function editDraft(tx: Tx, id: string, change: Partial<ExpenseInput>) {
  const before = await holdFor(tx, 'edit', id);
  const after = { ...before, ...change };
  checkDate(tx, after.date);
  if (after.receiptId !== before.receiptId) await attachReceipt(tx, id, after.receiptId);
  await updateDraft(tx, after);
  hint(tx, id);
  return id;
}

/** Creates a draft or, if that id exists, replaces it. */
export async function saveDraft(tx: Tx, input: ExpenseInput, id: string = randomUUID()) {
  const { receiptId = null } = input;
  const draft = { ...input, id, receiptId, userId: tx.member.id, createdAt: tx.now };
  const { rowCount } = await insertDraft(tx, draft);
  if (!rowCount) return editDraft(tx, id, draft);

  checkDate(tx, draft.date);
  if (receiptId) {
    await attachReceipt(tx, id, receiptId);
    await updateDraft(tx, draft);
  }
  hint(tx, id);
  return id;
}

export const copyToDraft = async (tx: Tx, id: string) =>
  saveDraft(tx, await holdFor(tx, 'copy', id));

export async function deleteDraft(tx: Tx, id: string) {
  await holdFor(tx, 'delete', id);
  await tx.db.delete(expenses).where(eq(expenses.id, id));
  await detachFiles(tx, { kind: 'expense', recordId: id });
  hint(tx, id);
}
