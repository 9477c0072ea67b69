// The sign-in screen's state.

import { useCallback, useState } from 'react';
import { notEnrolled, signInFailed } from '@domain/rules/sign-in';
import { Refused } from '@/lib/failure';
import { useRead } from './useRead';

export function useSignIn() {
  const [failure, setFailure] = useState<string>();
  const collegeName = useRead('GET /college', {}).data?.name;

  const attempt = useCallback(async (signIn: () => Promise<unknown>) => {
    setFailure(undefined);
    await signIn().catch(error =>
      setFailure(error instanceof Refused && error.status === 403 ? notEnrolled : signInFailed)
    );
  }, []);

  return { collegeName, failure, attempt };
}
