// The day in the address, or today.

import { isValid } from 'date-fns/isValid';
import { useLocalSearchParams } from 'expo-router';
import { today } from '@/lib/dates';

export function useDayParam() {
  const { day = '' } = useLocalSearchParams<{ day?: string }>();
  return /^\d{4}-\d\d-\d\d$/.test(day) && isValid(new Date(day)) ? day : today();
}
