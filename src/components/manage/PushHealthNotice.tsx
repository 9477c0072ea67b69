// Tells an admin when pushes aren't reaching members.

import { Notice } from '@/components/ui';
import { usePushHealth } from '@/hooks/usePushHealth';
import { dayAndTime } from '@/lib/dates';

const phones = { ios: 'iPhones', android: 'Android phones' };
const icon = 'notifications-off-outline';

export function PushHealthNotice() {
  const health = usePushHealth();
  if (health?.isSetUp === false) {
    return (
      <Notice
        tone="warning"
        icon={icon}
        message="Push isn't set up, so members see notifications and roll calls only when they open Verandah. Ask whoever runs the server to add the push relay."
      />
    );
  }
  return health?.outages.map(({ platform, since }) => (
    <Notice
      key={platform}
      tone="danger"
      icon={icon}
      message={`Pushes to ${phones[platform]} have been failing since ${dayAndTime(since)}. Ask whoever runs the server to check the push relay.`}
    />
  ));
}
