// The signed-in member's own account.

import { useEffect, useState } from 'react';
import type { MeChange } from '@domain/contract/accounts';
import { useAccount } from '@/store/session.store';
import { useRead } from './useRead';
import { useWrite } from './useWrite';

/** For screens behind the sign-in. */
export function useMe() {
  const me = useAccount(state => state.me);
  // A screen can render once more while the session is closing.
  const [atMount] = useState(me);
  const known = me ?? atMount;
  if (!known) throw new Error('Nobody is signed in');
  return known;
}

export function useAccountRefresh() {
  const me = useRead('GET /me', {}).data;
  useEffect(() => {
    if (me) useAccount.setState({ me });
  }, [me]);
}

export function useChangeMe() {
  const change = useWrite('PATCH /me', ['GET /me']);
  return async (body: MeChange) => void useAccount.setState({ me: await change({ body }) });
}
