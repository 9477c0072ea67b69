import type { User } from '@domain/contract/people';
import { Pill } from '@/components/ui';

export function StandingPill({ user }: { user: User }) {
  return user.retired ? <Pill label="Retired" /> : <Pill label="Deactivated" tone="warning" />;
}
