// What this device remembers about the roll call's prompt.

import { createMemberStore } from './member-storage';

interface PromptState {
  /** When the member was last asked, at the time they folded it. A reminder unfolds it. */
  foldedAsk: string | null;
  /** An answer that didn't reach the server. It is never sent later by itself: it may be untrue by then. */
  unsent: { rollCallId: string; note: string } | null;
}

export const useRollCallPrompt = createMemberStore<PromptState>('roll-call', {
  foldedAsk: null,
  unsent: null,
});
