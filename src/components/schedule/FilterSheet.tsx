// The schedule's filters, with what each one covers.

import type { EventFilter } from '@domain/rules/events';
import { Group, Icon, Row, Sheet } from '@/components/ui';

export const filters = [
  {
    value: 'all',
    label: 'All',
    caption: 'Everything at college',
    icon: 'calendar-outline',
    tone: 'brand',
  },
  {
    value: 'events',
    label: 'Events',
    caption: 'Activities, meals and term dates',
    icon: 'sparkles-outline',
    tone: 'warning',
  },
  {
    value: 'tutorials',
    label: 'Tutorials',
    caption: 'Tutorials and support sessions',
    icon: 'school-outline',
    tone: 'info',
  },
  {
    value: 'mine',
    label: 'My sign-ups',
    caption: 'My seats and waitlist places',
    icon: 'checkmark-circle-outline',
    tone: 'success',
  },
] as const;

interface Props {
  value: EventFilter;
  onChange: (filter: EventFilter) => void;
  onClose: () => void;
}

export function FilterSheet({ value: current, onChange, onClose }: Props) {
  return (
    <Sheet title="Show" onClose={onClose}>
      <Group>
        {filters.map(({ value, label, ...look }) => (
          <Row
            key={value}
            title={label}
            {...look}
            selected={value === current}
            trailing={value === current && <Icon name="checkmark" tone="brand" />}
            onPress={() => {
              onChange(value);
              onClose();
            }}
          />
        ))}
      </Group>
    </Sheet>
  );
}
