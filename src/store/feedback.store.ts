// The toast and the question on screen. Anything may raise them; the root layout shows them.

import { Platform } from 'react-native';
import { create } from 'zustand';

interface Question {
  title: string;
  message: string;
  /** Names the action, such as "Delete". */
  accept: string;
  decline?: string;
  destructive?: boolean;
}

interface FeedbackState {
  toast: { message: string; tone: 'success' | 'danger' } | null;
  question: (Question & { answer(accepted: boolean): void }) | null;
  /** How many sheets and viewers are open. The toast shows in the topmost. */
  modalCount: number;
}

const TOAST_MS = 3000;
const READING_MS_PER_CHARACTER = 65;
const SHEET_CLOSING_MS = 400;

export const useFeedback = create<FeedbackState>(() => ({
  toast: null,
  question: null,
  modalCount: 0,
}));

let toastTimer: ReturnType<typeof setTimeout> | undefined;

export function toast(message: string, tone: 'success' | 'danger' = 'success') {
  useFeedback.setState({ toast: { message, tone } });
  clearTimeout(toastTimer);
  toastTimer = setTimeout(
    () => useFeedback.setState({ toast: null }),
    Math.max(TOAST_MS, message.length * READING_MS_PER_CHARACTER)
  );
}

/** Resolves to whether the member accepted. */
export const ask = (question: Question) =>
  new Promise<boolean>(resolve => {
    useFeedback.getState().question?.answer(false);
    const answer = (accepted: boolean) => {
      useFeedback.setState({ question: null });
      resolve(accepted);
    };
    useFeedback.setState({ question: { ...question, answer } });
  });

export function clearFeedback() {
  useFeedback.getState().question?.answer(false);
  useFeedback.setState({ toast: null });
}

/** iOS shows a picker on top of the topmost sheet, and takes it away if that sheet is closing. */
export async function sheetsSettled() {
  if (Platform.OS === 'ios' && useFeedback.getState().modalCount)
    await new Promise(resolve => setTimeout(resolve, SHEET_CLOSING_MS));
}
