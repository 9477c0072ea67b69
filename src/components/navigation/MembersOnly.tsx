// Sends anyone signed out to the sign-in screen, and remembers where they were going.

import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useSession } from '@/store/session.store';

function ToSignIn() {
  const [wanted] = useState(useUnstableGlobalHref());
  useEffect(() => {
    useSession.setState(({ destination }) => ({ destination: destination ?? wanted }));
  }, [wanted]);
  return <Redirect href="/sign-in" />;
}

export function MembersOnly({ children }: { children: ReactNode }) {
  return useSession(state => state.token) ? children : <ToSignIn />;
}
