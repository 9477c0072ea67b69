// How much of something is done or taken, from 0 to 1.

import { View } from 'react-native';
import { radius, themedStyles } from '@/theme';

export function ProgressBar({ label, share }: { label: string; share: number }) {
  const styles = useStyles();
  const percent = Math.round(Math.min(share, 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.line,
  },
  done: { height: '100%', borderRadius: radius.round, backgroundColor: colors.brand },
}));
