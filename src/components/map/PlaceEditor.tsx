// Adds a place, or changes, moves or removes one.

import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { Place } from '@domain/contract/places';
import { FieldPair, SelectField, TextField } from '@/components/form';
import { Button, Field, Screen, Scroll } from '@/components/ui';
import { useEntryForm } from '@/hooks/useEntryForm';
import { useMyLocation } from '@/hooks/useMyLocation';
import { usePlaceActions, usePlaces } from '@/hooks/usePlaces';
import { numberFrom } from '@/lib/form-values';
import { boundsOf, type Point } from '@/lib/geography';
import { askToRemove } from '@/lib/questions';
import { toast } from '@/store/feedback.store';
import { CampusMap } from './CampusMap';
import { categoryIcons } from './pins';

const categoriesWith = (own: string) =>
  [...new Set([...categoryIcons.keys(), own])].map(value => ({
    value,
    label: value.replace(/^./, first => first.toUpperCase()),
  }));

export function PlaceEditor({ place }: { place?: Place }) {
  const { create, change, remove } = usePlaceActions();
  const { here, request } = useMyLocation();
  const saved = usePlaces().data ?? [];
  const firstCategory = place?.category ?? 'building';
  const { control, submitWith, setValue } = useEntryForm({
    name: place?.name ?? '',
    description: place?.description ?? '',
    category: firstCategory,
    lat: String(place?.lat ?? ''),
    lng: String(place?.lng ?? ''),
  });
  const [name, category, lat, lng] = useWatch({
    control,
    name: ['name', 'category', 'lat', 'lng'],
  });
  const draft = {
    id: 'draft',
    name: name || 'New place',
    category,
    lat: parseFloat(lat),
    lng: parseFloat(lng),
  };
  const placed = Math.abs(draft.lat) <= 90 && Math.abs(draft.lng) <= 180 ? [draft] : [];
  const pins = [...saved.filter(other => other.id !== place?.id), ...placed];

  function moveTo(point: Point) {
    for (const axis of ['lat', 'lng'] as const)
      setValue(axis, point[axis].toFixed(6), { shouldDirty: true, shouldValidate: true });
  }

  function finish(message: string) {
    toast(message);
    router.dismissTo('/manage/places');
  }

  const save = submitWith(async values => {
    const input = { ...values, lat: numberFrom(values, 'lat'), lng: numberFrom(values, 'lng') };
    await (place ? change(place.id, input) : create(input));
    finish('Place saved');
  });

  const confirmRemoval = (id: string) =>
    submitWith(async () => {
      const message = 'Its pin leaves the map, and past events no longer name it.';
      if (!(await askToRemove('this place', message))) return false;
      await remove(id);
      finish('Place removed');
    });

  return (
    <Screen
      title={place ? 'Edit place' : 'New place'}
      parent="/manage/places"
      actions={[
        place && {
          label: 'Remove place',
          icon: 'trash-outline',
          onPress: confirmRemoval(place.id),
        },
      ]}
      footer={<Button label="Save place" onPress={save} />}
    >
      <Scroll>
        <TextField control={control} name="name" label="Name" />
        <SelectField
          control={control}
          name="category"
          label="Category"
          choices={categoriesWith(firstCategory)}
        />
        {pins.length > 0 && (
          <Field label="Tap the map to put the pin there">
            <View style={styles.map}>
              <CampusMap
                pins={pins}
                bounds={boundsOf([...saved, ...placed])}
                selected={placed[0]}
                here={here}
                onPick={moveTo}
              />
            </View>
          </Field>
        )}
        {/* The numeric keypads on iOS have no minus sign. */}
        <FieldPair>
          <TextField
            control={control}
            name="lat"
            label="Latitude"
            placeholder="-37.7952"
            keyboardType="numbers-and-punctuation"
          />
          <TextField
            control={control}
            name="lng"
            label="Longitude"
            placeholder="144.9591"
            keyboardType="numbers-and-punctuation"
          />
        </FieldPair>
        <Button
          variant="secondary"
          icon="locate-outline"
          label={here ? 'Put the pin where I am' : 'Show my location'}
          onPress={here ? () => moveTo(here) : request}
        />
        <TextField control={control} name="description" label="Description" multiline />
      </Scroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ map: { height: 300 } });
