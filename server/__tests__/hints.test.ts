import { afterEach, expect, test, vi } from 'vitest';
import { gatherHints } from '../platform/hints';

afterEach(() => void vi.useRealTimers());

test('the first event goes at once, and a burst after it goes once for each record', () => {
  vi.useFakeTimers();
  const batches = [];
  const { add } = gatherHints(batch => batches.push(batch));
  const hint = (rooms, requestId) => ({ rooms, event: 'requests:updated', ids: { requestId } });
  const send = ({ rooms, event, ids }) => add(rooms, event, ids);

  send(hint(['staff'], 'a'));
  vi.advanceTimersByTime(1);
  expect(batches).toEqual([[hint(['staff'], 'a')]]);

  [hint(['staff'], 'a'), hint(['staff', 'mia'], 'a'), hint(['linh'], 'b'), hint([], 'c')].forEach(
    send
  );
  vi.advanceTimersByTime(1);
  expect(batches).toHaveLength(1);
  vi.runAllTimers();
  expect(batches.slice(1)).toEqual([[hint(['staff', 'mia'], 'a'), hint(['linh'], 'b')]]);
});
