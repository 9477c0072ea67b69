import { EventEditor } from '@/components/schedule/EventEditor';
import { useDayParam } from '@/hooks/useDayParam';

export default function NewEventScreen() {
  return <EventEditor day={useDayParam()} />;
}
