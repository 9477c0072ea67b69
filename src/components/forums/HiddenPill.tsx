import { Pill } from '@/components/ui';

export function HiddenPill() {
  return <Pill label="Hidden by moderator" tone="danger" icon="eye-off-outline" />;
}
