import { TabScreen } from '@/components/navigation/TabScreen';
import { Placeholder } from '@/components/ui';

export default function ServicesScreen() {
  return (
    <TabScreen title="Services" overline="How can we help?">
      <Placeholder
        icon="grid-outline"
        title="No services"
        message="The college has no services in the app."
      />
    </TabScreen>
  );
}
