// What a member has written on this device and not yet sent.

import type { ExpenseCategory } from '@domain/rules/expenses';
import type { RequestCategory } from '@domain/rules/queues';
import { createMemberStore } from './member-storage';

/** A file kept on this device or, in a draft that came from the server, one stored there. */
export type DraftReceipt = { mediaType: string } & (
  | { keptAs: string; name: string; fileId?: undefined }
  | { fileId: string; keptAs?: undefined; name?: undefined }
);

export interface ExpenseValues {
  date: string;
  /** As it was typed. */
  amount: string;
  category: ExpenseCategory;
  description: string;
  receipt: DraftReceipt | null;
}

export interface ExpenseDraft {
  /** Also the id of its record, so that a Submit that is cut off can't leave a second draft. */
  id: string;
  values: ExpenseValues;
  /** Whether the server may hold a copy. */
  sent: boolean;
}

export interface RequestValues {
  category: RequestCategory;
  location: string;
  description: string;
  photoIds: { id: string; url: string }[];
  urgent: boolean;
  mayEnter: boolean;
}

interface Drafts {
  /** Last saved first. */
  expenses: ExpenseDraft[];
  /** The request form as it stood when a picker opened over it. */
  request: RequestValues | null;
  /** The form that a picker is open over. */
  pickingFor: string | null;
}

export const useDrafts = createMemberStore<Drafts>('drafts', {
  expenses: [],
  request: null,
  pickingFor: null,
});

export const findDraft = (id: string) =>
  useDrafts.getState().expenses.find(draft => draft.id === id);
