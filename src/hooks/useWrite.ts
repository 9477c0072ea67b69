// Writes through a route of the contract, then refreshes the reads that it names.

import { useRef } from 'react';
import type { RouteInput, RouteKey } from '@domain/contract';
import { Refused } from '@/lib/failure';
import { randomUUID } from '@/lib/ids';
import { callRoute } from '@/services/api.service';
import { queryClient } from '@/services/queries.service';
import type { ReadKey } from './useRead';

export const refreshReads = (keys: ReadKey[]) =>
  Promise.all(keys.map(key => queryClient.invalidateQueries({ queryKey: [key] })));

export function useWrite<Key extends Exclude<RouteKey, ReadKey>>(key: Key, invalidates: ReadKey[]) {
  // Sending the same thing again after a lost answer reuses its key, so the server acts once.
  const unanswered = useRef<{ sent: string; idempotencyKey: string }>(undefined);

  return async (input: RouteInput<Key>) => {
    const sent = JSON.stringify(input);
    if (unanswered.current?.sent !== sent)
      unanswered.current = { sent, idempotencyKey: randomUUID() };
    const headers = { 'Idempotency-Key': unanswered.current.idempotencyKey };
    try {
      const answer = await callRoute(key, input, { headers });
      unanswered.current = undefined;
      await refreshReads(invalidates);
      return answer;
    } catch (error) {
      if (error instanceof Refused && [404, 409].includes(error.status)) {
        // A waitlist place is saved yet answers 409, so the next tap must not pass for a retry.
        unanswered.current = undefined;
        // The screen was out of date, so show what is true now.
        await refreshReads(invalidates);
      }
      throw error;
    }
  };
}
