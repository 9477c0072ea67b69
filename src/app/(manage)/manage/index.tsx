// The staff console's home.

import { useState } from 'react';
import { ManageMenu } from '@/components/manage/ManageMenu';
import { PushHealthNotice } from '@/components/manage/PushHealthNotice';
import { RequestsChart } from '@/components/manage/RequestsChart';
import { WaitingCounts } from '@/components/manage/WaitingCounts';
import { WaitingLongest } from '@/components/manage/WaitingLongest';
import { QueueAlertsSheet } from '@/components/queues/QueueAlertsSheet';
import { Group, Row, Screen, Scroll } from '@/components/ui';

export default function ManageScreen() {
  const [choosingAlerts, setChoosingAlerts] = useState(false);
  return (
    <Screen title="Manage" parent="/profile">
      <Scroll>
        <PushHealthNotice />
        <WaitingCounts />
        <WaitingLongest />
        <RequestsChart />
        <Group>
          <Row
            icon="notifications-outline"
            title="Notify me of new work"
            caption="Choose the queues that you look after"
            onPress={() => setChoosingAlerts(true)}
          />
        </Group>
        <ManageMenu />
      </Scroll>
      {choosingAlerts && <QueueAlertsSheet onClose={() => setChoosingAlerts(false)} />}
    </Screen>
  );
}
