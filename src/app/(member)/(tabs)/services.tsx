// The Services hub.

import { TabScreen } from '@/components/navigation/TabScreen';
import { RecentRequests } from '@/components/requests/RecentRequests';
import { ServiceTiles } from '@/components/services/ServiceTiles';
import { Scroll } from '@/components/ui';

export default function ServicesScreen() {
  return (
    <TabScreen title="Services" overline="How can we help?">
      <Scroll>
        <ServiceTiles />
        <RecentRequests />
      </Scroll>
    </TabScreen>
  );
}
