// Opens the college's login, and finishes one whose answer arrived as this screen's address.

import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { beginCollegeLogin, finishCollegeLogin } from '@/services/college-login.service';
import { useSession } from '@/store/session.store';

export function useCollegeLogin(attempt: (signIn: () => Promise<unknown>) => Promise<void>) {
  const { code, state, error } = useLocalSearchParams<{
    code?: string;
    state?: string;
    error?: string;
  }>();

  useEffect(() => {
    if (!code && !error) return;
    void attempt(() => finishCollegeLogin({ code, state })).then(() => {
      if (useSession.getState().token) return;
      router.setParams({ code: undefined, state: undefined, error: undefined });
    });
  }, [attempt, code, state, error]);

  return { finishing: Boolean(code), begin: () => attempt(beginCollegeLogin) };
}
