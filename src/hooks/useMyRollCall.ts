// The running roll call, as a member answers it.

import type { AnswerInput, MyRollCall } from '@domain/contract/roll-calls';
import { Refused } from '@/lib/failure';
import { useConnection } from '@/store/connection.store';
import { useRollCallPrompt } from '@/store/roll-call.store';
import { useRead } from './useRead';
import { useWrite } from './useWrite';

export const useMyRollCall = (options?: { onEveryScreen: boolean }) =>
  useRead(
    'GET /me/roll-call',
    {},
    { ...options, keepOffline: true, refetchOn: ['roll-call:updated'] }
  );

export function usePromptFor({ id, answer, startedAt, remindedAt }: MyRollCall) {
  const send = useWrite('PUT /roll-calls/:id/answer', ['GET /me/roll-call']);
  const state = useRollCallPrompt();
  const offline = useConnection(connection => connection.offline);
  const unsent = state.unsent?.rollCallId === id ? state.unsent : null;
  // Getting the connection back, with an answer unsent, counts as being asked again.
  const ask = `${remindedAt ?? startedAt}${unsent && offline ? ' offline' : ''}`;

  async function give(body: AnswerInput) {
    try {
      await send({ params: { id }, body });
      useRollCallPrompt.setState({ unsent: null });
    } catch (error) {
      if (error instanceof Refused) throw error;
      useRollCallPrompt.setState({ unsent: { rollCallId: id, note: body.note }, foldedAsk: null });
    }
  }

  return {
    unsent,
    offline,
    give,
    awaitsAnswer: !answer || unsent !== null,
    folded: state.foldedAsk === ask,
    fold: () => void useRollCallPrompt.setState({ foldedAsk: ask }),
  };
}
