// The schedule as a month or an agenda, for its tab and for Manage.

import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CollegeEvent } from '@domain/contract/events';
import { monthOf, shiftMonth } from '@domain/rules/calendar';
import { formatDay } from '@domain/rules/college-time';
import type { EventFilter } from '@domain/rules/events';
import {
  Button,
  Card,
  Chips,
  Group,
  IconButton,
  Inline,
  PagedList,
  Section,
  Segments,
  Text,
} from '@/components/ui';
import { useAgenda, useMonth } from '@/hooks/useEvents';
import { longDay, today } from '@/lib/dates';
import { byDay } from '@/lib/schedule';
import { space } from '@/theme';
import { EventRow } from './EventRow';
import { filters, FilterSheet } from './FilterSheet';
import { MonthGrid } from './MonthGrid';

const views = [
  { value: 'month', label: 'Month' },
  { value: 'agenda', label: 'Agenda' },
];

interface Props {
  day: string;
  onChooseDay: (day: string) => void;
  selectedId?: string;
  onOpen: (id: string) => unknown;
  /** Buttons beside the list's heading. */
  actions?: ReactNode;
}

function MonthStepper({ month, onChooseDay }: { month: string } & Pick<Props, 'onChooseDay'>) {
  function step(by: 1 | -1) {
    const next = shiftMonth(month, by);
    onChooseDay(next === monthOf(today()) ? today() : `${next}-01`);
  }
  return (
    <Inline gap="none">
      <IconButton
        variant="quiet"
        icon="chevron-back"
        label="Previous month"
        repeats
        onPress={() => step(-1)}
      />
      <Text variant="row" heading={2} aria-live="polite" style={styles.month}>
        {formatDay(`${month}-01`, 'MMM yyyy')}
      </Text>
      <IconButton
        variant="quiet"
        icon="chevron-forward"
        label="Next month"
        repeats
        onPress={() => step(1)}
      />
    </Inline>
  );
}

export function ScheduleList({ day, onChooseDay, selectedId, onOpen, actions }: Props) {
  const [filter, setFilter] = useState<EventFilter>('all');
  const [view, setView] = useState('month');
  const [filtering, setFiltering] = useState(false);
  const month = useMonth(monthOf(day), filter);
  const agenda = useAgenda(filter);
  const inMonth = view === 'month';

  const header = (
    <>
      <Chips label="Show" choices={filters} value={filter} onChange={setFilter} />
      <Card style={styles.calendar}>
        <Inline gap="none" spread wrap>
          {inMonth ? (
            <MonthStepper month={monthOf(day)} onChooseDay={onChooseDay} />
          ) : (
            <Text variant="row" heading={2} style={styles.title}>
              Coming up
            </Text>
          )}
          <Segments label="View" choices={views} value={view} onChange={setView} />
        </Inline>
        {inMonth && <MonthGrid weeks={month.weeks} chosenDay={day} onChoose={onChooseDay} />}
      </Card>
      <Inline gap="none" style={styles.tools}>
        <Text variant="row" heading={2} style={styles.fill}>
          {inMonth ? longDay(day) : filters.find(({ value }) => value === filter)?.caption}
        </Text>
        {inMonth && day !== today() && (
          <Button variant="plain" label="Today" onPress={() => onChooseDay(today())} />
        )}
        <IconButton
          variant="quiet"
          icon="options-outline"
          label="Filter"
          onPress={() => setFiltering(true)}
        />
        {actions}
      </Inline>
    </>
  );
  const rowOn = (rowDay: string, event: CollegeEvent) => (
    <EventRow
      key={event.id}
      event={event}
      day={rowDay}
      selected={event.id === selectedId}
      onPress={() => onOpen(event.id)}
    />
  );
  const chosen = month.weeks.flat().filter(other => other.day === day && other.events.length);
  const read = inMonth
    ? { ...month, data: month.data && chosen.map(({ events }) => ({ id: day, items: events })) }
    : { ...agenda, data: agenda.data && byDay(agenda.data) };

  return (
    <>
      <PagedList
        read={read}
        header={header}
        renderItem={({ id, items }) => {
          const rows = <Group>{items.map(event => rowOn(id, event))}</Group>;
          return inMonth ? rows : <Section title={longDay(id)}>{rows}</Section>;
        }}
        empty={{
          icon: 'calendar-outline',
          title: filter === 'mine' ? 'No sign-ups' : 'Nothing scheduled',
          message: inMonth
            ? 'Choose a day with a dot, or open the agenda.'
            : 'What is coming up will appear here.',
        }}
      />
      {filtering && (
        <FilterSheet value={filter} onChange={setFilter} onClose={() => setFiltering(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  calendar: { padding: space.sm },
  month: { marginHorizontal: -space.xs, pointerEvents: 'none' },
  title: { paddingLeft: space.sm },
  tools: { marginVertical: -space.sm },
  fill: { flex: 1 },
});
