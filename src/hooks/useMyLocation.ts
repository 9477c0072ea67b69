// Follows the member's location while the screen is shown, if they have allowed it.

import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import type { Point } from '@/lib/geography';
import { requestLocation, watchLocation } from '@/services/location.service';
import { useForegroundCount } from './useForeground';

export function useMyLocation() {
  const [here, setHere] = useState<Point>();
  const [requests, setRequests] = useState(0);
  // Permission may have changed in Settings meanwhile.
  const foregroundCount = useForegroundCount();
  const focused = useIsFocused();

  useEffect(() => {
    if (!focused) return;
    // With location switched off, the map simply has no dot.
    const watching = watchLocation(setHere).catch(() => undefined);
    return () => {
      void watching.then(watch => watch?.remove());
      setHere(undefined);
    };
  }, [focused, requests, foregroundCount]);

  return { here, request: () => requestLocation().then(() => setRequests(count => count + 1)) };
}
