// Every notification, whether or not it was pushed.

import { InboxRow } from '@/components/inbox/InboxRow';
import { PagedList, Screen } from '@/components/ui';
import { useInbox, useMarkRead, useUnreadCount } from '@/hooks/useInbox';

export default function InboxScreen() {
  const markRead = useMarkRead();
  const anyUnread = useUnreadCount() > 0;
  return (
    <Screen
      title="Inbox"
      actions={[
        anyUnread && {
          label: 'Mark all as read',
          icon: 'checkmark-done',
          onPress: () => markRead(),
        },
      ]}
    >
      <PagedList
        grouped
        read={useInbox()}
        renderItem={item => <InboxRow item={item} />}
        empty={{
          icon: 'notifications-outline',
          title: "You're up to date",
          message: 'Announcements, replies and updates for you will land here.',
        }}
      />
    </Screen>
  );
}
