// Tells the second tap of a double tap. By then another control may be under the finger: "Sign up"
// has become "Cancel sign-up", or a dialog has opened.

import { Platform, type NativeTouchEvent } from 'react-native';

const WITHIN_MS = 400;
const WITHIN_POINTS = 24;

/** A browser counts the clicks itself, in `detail`. A key or a screen reader gives no tap. */
type Tap = Pick<NativeTouchEvent, 'pageX' | 'pageY' | 'timestamp'> & { detail?: number };

let previous: Tap | undefined;

export function isSecondTap(tap?: Tap) {
  if (Platform.OS === 'web') return (tap?.detail ?? 0) > 1;
  const first = previous;
  previous = tap;
  if (!first || !tap) return false;
  return (
    tap.timestamp - first.timestamp < WITHIN_MS &&
    Math.hypot(tap.pageX - first.pageX, tap.pageY - first.pageY) < WITHIN_POINTS
  );
}
