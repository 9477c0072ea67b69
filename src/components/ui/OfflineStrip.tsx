// The banner under the header while the server is out of reach.

import { whenOf } from '@/lib/dates';
import { useConnection } from '@/store/connection.store';
import { useOfflineAnswers } from '@/store/offline.store';
import { space, themedStyles } from '@/theme';
import { Icon } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';

export function OfflineStrip() {
  const styles = useStyles();
  const offline = useConnection(state => state.offline);
  const updatedAt = useOfflineAnswers(({ answers }) => offline && Object.values(answers)[0]?.at);
  if (!offline) return null;
  return (
    <Inline role="alert" aria-live="polite" wrap style={styles.strip}>
      <Icon name="cloud-offline-outline" tone="warning" size={18} />
      <Text variant="label" tone="warning">
        Offline
      </Text>
      {updatedAt ? <Text tone="warning">· last updated {whenOf(updatedAt)}</Text> : null}
    </Inline>
  );
}

const useStyles = themedStyles(colors => ({
  strip: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colors.tones.warning.tint,
  },
}));
