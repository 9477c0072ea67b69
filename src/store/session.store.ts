// Who is signed in.

import { create } from 'zustand';
import type { Me } from '@domain/contract/accounts';
import { createMemberStore } from './member-storage';

interface SessionState {
  /** False until the device's storage has been read. */
  restored: boolean;
  token: string | null;
  /** The route to open after signing in. */
  destination: string | null;
}

export const useSession = create<SessionState>(() => ({
  restored: false,
  token: null,
  destination: null,
}));

export const useAccount = createMemberStore<{ me: Me | null; pushToken: string | null }>(
  'account',
  {
    me: null,
    pushToken: null,
  }
);
