// The Services hub.

import { TabScreen } from '@/components/navigation/TabScreen';
import { RecentRequests } from '@/components/requests/RecentRequests';
import { ServiceTiles } from '@/components/services/ServiceTiles';
import { OnDutyNow } from '@/components/safety/OnDutyNow';
import { Scroll } from '@/components/ui';

export default function ServicesScreen() {
  return (
    <TabScreen title="Services" overline="How can we help?">
      <Scroll>
        <OnDutyNow />
        <ServiceTiles />
        <RecentRequests />
      </Scroll>
    </TabScreen>
  );
}
