// What runs for as long as someone is signed in, whichever screen shows.

import { useReadOnVisit } from '@/hooks/useInbox';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useAccountRefresh } from '@/hooks/useMe';
import { usePushDelivery } from '@/hooks/usePush';

export function WhileSignedIn() {
  useAccountRefresh();
  useLiveUpdates();
  usePushDelivery();
  useReadOnVisit();
  return null;
}
