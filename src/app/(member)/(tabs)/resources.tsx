import { TabScreen } from '@/components/navigation/TabScreen';
import { Placeholder } from '@/components/ui';

export default function ResourcesScreen() {
  return (
    <TabScreen title="Resources" overline="Find people, places and papers">
      <Placeholder
        icon="library-outline"
        title="No resources"
        message="The college has published no resources."
      />
    </TabScreen>
  );
}
