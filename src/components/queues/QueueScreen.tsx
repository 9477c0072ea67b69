// A staff queue: search, filters and rows, with the chosen record beside them on a wide screen.

import { useState, type ComponentProps, type ComponentType, type ReactElement } from 'react';
import {
  Chips,
  PagedList,
  Screen,
  SearchBox,
  SplitView,
  useSelection,
  type Choice,
  type IconName,
} from '@/components/ui';
import type { PagedRead } from '@/hooks/useRead';

export function useQueueView<Filter extends string>(
  filters: readonly [Choice<Filter>, ...Choice<Filter>[]]
) {
  const [filter, setFilter] = useState(filters[0].value);
  const [q, setWords] = useState('');
  return { filters, query: { filter, q }, setFilter, setWords };
}

export interface QueueRowProps {
  selected?: boolean;
  onPress: () => unknown;
}

interface Props<Filter extends string, Item> extends Pick<
  ComponentProps<typeof Screen>,
  'title' | 'actions' | 'footer'
> {
  /** What one record is called. Its own screen is at /manage/<noun>s/<id>. */
  noun: 'request' | 'case' | 'expense';
  icon: IconName;
  view: ReturnType<typeof useQueueView<Filter>>;
  read: PagedRead<Item>;
  renderRow: (item: Item, row: QueueRowProps) => ReactElement;
  Detail: ComponentType<{ id: string }>;
}

export function QueueScreen<Filter extends string, Item extends { id: string }>({
  noun,
  icon,
  view,
  read,
  renderRow,
  Detail,
  ...screen
}: Props<Filter, Item>) {
  const { selectedId, select } = useSelection(id => `/manage/${noun}s/${id}`);

  const list = (
    <PagedList
      grouped
      read={read}
      header={
        <>
          <SearchBox label={`Search ${noun}s`} onSearch={view.setWords} />
          <Chips
            label="Show"
            choices={view.filters}
            value={view.query.filter}
            onChange={view.setFilter}
          />
        </>
      }
      renderItem={item =>
        renderRow(item, { selected: item.id === selectedId, onPress: () => select(item.id) })
      }
      empty={
        view.query.q
          ? { icon: 'search', title: 'No matches', message: 'Try other words or another filter.' }
          : { icon, title: 'Nothing here', message: `New ${noun}s appear as they come in.` }
      }
    />
  );

  return (
    <Screen split {...screen}>
      <SplitView
        list={list}
        detail={selectedId && <Detail key={selectedId} id={selectedId} />}
        unselected={{ icon, title: `No ${noun} chosen`, message: 'Choose one to work on it.' }}
      />
    </Screen>
  );
}
