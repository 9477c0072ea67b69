// Signs out, after asking.

import { counted } from '@domain/rules/text';
import { useParts } from '@/lib/parts';
import { signOut } from '@/services/session.service';
import { useDrafts } from '@/store/drafts.store';
import { ask } from '@/store/feedback.store';
import { useAccount } from '@/store/session.store';

function whatWouldGo() {
  const { expenses, request } = useDrafts.getState();
  const unsent = expenses.length + (request ? 1 : 0);
  return unsent
    ? `You will lose ${counted(unsent, 'unsent draft')}, and what is saved on this device for offline use.`
    : 'What is saved on this device for offline use will be removed.';
}

export function useSignOut() {
  const { pushGateway } = useParts();

  return async () => {
    const accepted = await ask({
      title: 'Sign out?',
      message: whatWouldGo(),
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
