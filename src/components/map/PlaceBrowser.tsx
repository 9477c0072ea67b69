// Search, the map and the list of its pins, for members and for Manage.

import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Place } from '@domain/contract/places';
import { excerptOf } from '@domain/rules/text';
import {
  Card,
  Column,
  IconButton,
  IconSquare,
  Inline,
  PagedList,
  Row,
  SearchBox,
  Text,
} from '@/components/ui';
import { useMyLocation } from '@/hooks/useMyLocation';
import { usePlaces } from '@/hooks/usePlaces';
import { boundsOf } from '@/lib/geography';
import { space, useIsWide } from '@/theme';
import { CampusMap } from './CampusMap';
import { iconOf } from './pins';

interface Props {
  selectedId?: string;
  onSelect: (id: string) => void;
}

function PlaceCard({ place }: { place: Place }) {
  return (
    <Card>
      <Inline gap="md">
        <IconSquare name={iconOf(place)} tone="warning" />
        <Text variant="section" heading={2} aria-live="polite" style={styles.fill}>
          {place.name}
        </Text>
      </Inline>
      {place.description ? <Text color="secondary">{place.description}</Text> : null}
    </Card>
  );
}

export function PlaceBrowser({ selectedId, onSelect }: Props) {
  const wide = useIsWide();
  const [words, setWords] = useState('');
  const everyPlace = usePlaces().data;
  const matches = usePlaces(words);
  const { here, request } = useMyLocation();
  const list = useRef<FlashListRef<Place>>(null);
  const selected = matches.data?.find(place => place.id === selectedId);

  function select(id: string) {
    onSelect(id);
    list.current?.scrollToOffset({ offset: 0, animated: true });
  }

  return (
    <>
      <Inline style={styles.search}>
        <Column fill>
          <SearchBox
            label="Search buildings and rooms"
            placeholder="Building or room"
            onSearch={setWords}
          />
        </Column>
        {!here && <IconButton label="Show my location" icon="locate-outline" onPress={request} />}
      </Inline>
      <View style={[styles.fill, wide && styles.sideBySide]}>
        {everyPlace?.length ? (
          <View style={[styles.map, wide && styles.wideMap]}>
            <CampusMap
              pins={matches.data ?? everyPlace}
              bounds={boundsOf(everyPlace)}
              selected={selected ?? (words ? matches.data?.[0] : undefined)}
              here={here}
              onSelect={select}
            />
          </View>
        ) : null}
        <View style={styles.fill}>
          <PagedList
            ref={list}
            grouped
            read={matches}
            header={selected && <PlaceCard place={selected} />}
            renderItem={place => (
              <Row
                icon={iconOf(place)}
                title={place.name}
                caption={excerptOf(place.description, 80)}
                selected={place === selected}
                onPress={() => select(place.id)}
              />
            )}
            empty={
              words
                ? {
                    icon: 'search-outline',
                    title: 'No place matches that',
                    message: 'Try a building, a room or what you do there.',
                  }
                : {
                    icon: 'map-outline',
                    title: 'No places yet',
                    message: 'Pins appear here as staff add them.',
                  }
            }
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  search: { paddingHorizontal: space.lg, paddingTop: space.lg },
  sideBySide: { flexDirection: 'row-reverse' },
  map: { flex: 1, paddingHorizontal: space.lg, paddingTop: space.md },
  wideMap: { flex: 1.7, paddingLeft: 0, paddingTop: space.lg, paddingBottom: space.lg },
});
