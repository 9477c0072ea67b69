// The last answers to the reads that must also open offline.

import { createMemberStore } from './member-storage';

interface KeptAnswer {
  /** JSON, parsed only when a screen asks for it. */
  json: string;
  at: number;
}

// Android's AsyncStorage can't read back a value of more than about 2 MB.
const MOST_CHARACTERS = 700_000;

export const useOfflineAnswers = createMemberStore<{ answers: Record<string, KeptAnswer> }>(
  'offline',
  { answers: {} }
);

export function keptAnswer<Data>(key: string) {
  const answer = useOfflineAnswers.getState().answers[key];
  return answer && (JSON.parse(answer.json) as Data);
}

/** Without data, forgets the answer. The oldest answers make room. */
export function keepAnswer(key: string, data?: unknown) {
  const others = Object.entries(useOfflineAnswers.getState().answers).filter(
    ([other]) => other !== key
  );
  const entries =
    data === undefined
      ? others
      : [[key, { json: JSON.stringify(data), at: Date.now() }] as const, ...others];
  let room = MOST_CHARACTERS;
  const fitting = entries.filter(
    ([, { json }]) => json.length <= room && (room -= json.length) >= 0
  );
  useOfflineAnswers.setState({ answers: Object.fromEntries(fitting) });
}
