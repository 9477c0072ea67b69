// What runs for as long as someone is signed in, whichever screen shows.

import { useEmergency } from '@/hooks/useDuty';
import { useReadOnVisit } from '@/hooks/useInbox';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useAccountRefresh } from '@/hooks/useMe';
import { useNewRelease } from '@/hooks/useNewRelease';
import { useSavedDocumentUpkeep } from '@/hooks/useOpenDocument';
import { usePushDelivery } from '@/hooks/usePush';

export function WhileSignedIn() {
  useAccountRefresh();
  useLiveUpdates();
  usePushDelivery();
  useReadOnVisit();
  useSavedDocumentUpkeep();
  useNewRelease();
  // So that the numbers are on the device before anyone needs them.
  useEmergency();
  return null;
}
