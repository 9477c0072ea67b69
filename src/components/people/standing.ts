// How a member's standing is shown, and the question before it changes.

import type { User } from '@domain/contract/people';
import type { PillProps } from '@/components/ui';
import { ask } from '@/store/feedback.store';

export const askAboutStanding = (who: string, active: boolean) =>
  ask(
    active
      ? {
          title: `Restore ${who}?`,
          message: 'They can sign in again, with the role that they had.',
          accept: 'Restore',
        }
      : {
          title: `Deactivate ${who}?`,
          message:
            'They are signed out at once, and lose any future seats and bookings. You can restore their access later.',
          accept: 'Deactivate',
          destructive: true,
        }
  );

export const standingPillOf = ({ active, retired }: User): PillProps | false =>
  !active && (retired ? { label: 'Retired' } : { label: 'Deactivated', tone: 'warning' });
