// The answers to a roll call.

export const rollCallAnswers = ['safe', 'need_help', 'away'] as const;
export type RollCallAnswer = (typeof rollCallAnswers)[number];

export const answerNames: Record<RollCallAnswer | 'unanswered', string> = {
  need_help: 'Needs help',
  unanswered: 'No answer',
  safe: 'Safe',
  away: 'Away',
};
