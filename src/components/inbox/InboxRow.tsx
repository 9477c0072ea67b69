// One notification. Opening its screen marks it as read.

import { router } from 'expo-router';
import type { InboxItem } from '@domain/contract/notifications';
import { Row } from '@/components/ui';
import { recency } from '@/lib/dates';
import { categoryLabels } from '@/lib/notification-labels';
import { dotted } from '@/lib/words';

const safety = { icon: 'warning-outline', tone: 'danger' } as const;

export function InboxRow({ item }: { item: InboxItem }) {
  const { icon, tone } = item.isSafety ? safety : categoryLabels[item.category];
  return (
    <Row
      icon={icon}
      tone={tone}
      title={item.title}
      caption={dotted(recency(item.createdAt), item.body)}
      onPress={() => router.navigate(item.link)}
      pill={!item.readAt && { label: 'New', tone: 'brand' }}
      trailing={false}
    />
  );
}
