// Says which kind of news an item is.

import { Pill } from '@/components/ui';

export function NewsPill({
  isAnnouncement,
  isSafety,
}: {
  isAnnouncement: boolean;
  isSafety: boolean;
}) {
  if (isSafety) return <Pill label="Safety announcement" tone="danger" />;
  return isAnnouncement ? (
    <Pill label="Announcement" tone="warning" />
  ) : (
    <Pill label="News" tone="info" />
  );
}
