// What runs for as long as someone is signed in, whichever screen shows.

import { useEffect } from 'react';
import { useEmergency } from '@/hooks/useDuty';
import { useReadOnVisit } from '@/hooks/useInbox';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useAccountRefresh } from '@/hooks/useMe';
import { useNewRelease } from '@/hooks/useNewRelease';
import { useSavedDocumentUpkeep } from '@/hooks/useOpenDocument';
import { usePushDelivery } from '@/hooks/usePush';
import { useFeedback } from '@/store/feedback.store';

export function WhileSignedIn() {
  useAccountRefresh();
  useLiveUpdates();
  usePushDelivery();
  useReadOnVisit();
  useSavedDocumentUpkeep();
  useNewRelease();
  // So that the numbers are on the device before anyone needs them.
  useEmergency();
  // A question may name someone, and its answer would act for whoever signs in next.
  useEffect(() => () => useFeedback.getState().question?.answer(false), []);
  return null;
}
