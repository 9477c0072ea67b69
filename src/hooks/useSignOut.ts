// Signs out, after asking.

import { useParts } from '@/lib/parts';
import { signOut } from '@/services/session.service';
import { ask } from '@/store/feedback.store';
import { useAccount } from '@/store/session.store';

export function useSignOut() {
  const { pushGateway } = useParts();

  return async () => {
    const accepted = await ask({
      title: 'Sign out?',
      message: 'What is saved on this device for offline use will be removed.',
      accept: 'Sign out',
      destructive: true,
    });
    if (!accepted) return;
    const { pushToken } = useAccount.getState();
    // If this fails, the server still drops the token when it hears that the session has ended.
    if (pushToken) await pushGateway?.unregister(pushToken).catch(() => {});
    await signOut();
  };
}
