import { TabScreen } from '@/components/navigation/TabScreen';
import { Placeholder } from '@/components/ui';
import { longDay, today } from '@/lib/dates';

export default function ScheduleScreen() {
  return (
    <TabScreen title="Schedule" overline={longDay(today())}>
      <Placeholder
        icon="calendar-outline"
        title="Nothing scheduled"
        message="Events and tutorials will appear here."
      />
    </TabScreen>
  );
}
