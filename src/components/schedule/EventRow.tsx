// An event in a day's list.

import { StyleSheet, View } from 'react-native';
import type { CollegeEvent } from '@domain/contract/events';
import { Row, Text } from '@/components/ui';
import { dayOf, timeOf } from '@/lib/dates';
import { kindLooks, lengthOf, scarcityOf, standingOf } from '@/lib/schedule';
import { dotted } from '@/lib/words';
import { useIsLargeText } from '@/theme';

function timesOn(day: string, event: CollegeEvent) {
  if (event.allDay) return ['All day'];
  if (dayOf(event.startsAt) === day) return [timeOf(event.startsAt), lengthOf(event)];
  return dayOf(event.endsAt) === day ? ['Until', timeOf(event.endsAt)] : ['All day'];
}

interface Props {
  event: CollegeEvent;
  day: string;
  selected: boolean;
  onPress: () => unknown;
}

export function EventRow({ event, day, ...row }: Props) {
  const [start, length] = timesOn(day, event);
  const pill = standingOf(event) ?? scarcityOf(event);
  const where = event.placeName ?? kindLooks[event.kind].label;
  if (useIsLargeText()) {
    return <Row {...row} title={event.title} caption={dotted(start, length, where)} pill={pill} />;
  }
  return (
    <Row
      {...row}
      title={event.title}
      caption={where}
      leading={
        <View style={styles.times}>
          <Text variant="label">{start}</Text>
          {length ? (
            <Text variant="caption" color="secondary">
              {length}
            </Text>
          ) : null}
        </View>
      }
      pill={pill}
    />
  );
}

const styles = StyleSheet.create({ times: { minWidth: 64 } });
