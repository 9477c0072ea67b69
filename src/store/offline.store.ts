// The last answers to the reads that must also open offline.

import { MINUTE } from '@domain/rules/college-time';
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

/** Single records make room before lists do, however many are read. */
const rankOf = (key: string) => Number(key.includes('/:id'));

/** Without data, forgets the answer. Those that changed longest ago make room. */
export function keepAnswer(key: string, data?: unknown) {
  const { [key]: former, ...others } = useOfflineAnswers.getState().answers;
  const json: string | undefined = JSON.stringify(data);
  // Each change writes the whole store, and most refetches bring nothing new.
  if (former && json === former.json && Date.now() - former.at < MINUTE) return;
  const entries = Object.entries({
    ...(json && { [key]: { json, at: Date.now() } }),
    ...others,
  }).sort(([a], [b]) => rankOf(a) - rankOf(b));
  let room = MOST_CHARACTERS;
  const fitting = entries.filter(
    ([, kept]) => kept.json.length <= room && (room -= kept.json.length) >= 0
  );
  useOfflineAnswers.setState({ answers: Object.fromEntries(fitting) });
}
