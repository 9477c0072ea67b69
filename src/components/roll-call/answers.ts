// How each answer is worded and drawn.

import type { RollCallAnswer } from '@domain/rules/roll-calls';
import type { IconName } from '@/components/ui';
import type { Tone } from '@/theme';

export const answerLooks: Record<RollCallAnswer, { own: string; icon: IconName; tone: Tone }> = {
  safe: { own: "I'm safe", icon: 'checkmark-circle-outline', tone: 'success' },
  need_help: { own: 'I need help', icon: 'alert-circle-outline', tone: 'danger' },
  away: { own: "I'm away", icon: 'walk-outline', tone: 'info' },
};
