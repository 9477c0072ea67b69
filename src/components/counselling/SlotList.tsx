// Open slots, a day at a time.

import type { ReactElement, ReactNode } from 'react';
import type { Slot } from '@domain/contract/counselling';
import { Column, Group, PagedList, Text } from '@/components/ui';
import type { PagedRead } from '@/hooks/useRead';
import { longDay } from '@/lib/dates';
import { byDay } from '@/lib/schedule';

interface Props {
  read: PagedRead<Slot>;
  header: ReactNode;
  renderSlot: (slot: Slot) => ReactElement;
  whenEmpty: string;
}

export function SlotList({ read, header, renderSlot, whenEmpty }: Props) {
  return (
    <PagedList
      read={{ ...read, data: read.data && byDay(read.data) }}
      header={header}
      renderItem={({ id, items }) => (
        <Column gap="sm">
          <Text variant="label" color="secondary" heading={2}>
            {longDay(id)}
          </Text>
          <Group>{items.map(renderSlot)}</Group>
        </Column>
      )}
      empty={{ icon: 'heart-outline', title: 'No open slots', message: whenEmpty }}
    />
  );
}
