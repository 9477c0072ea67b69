// The map: Mapbox when it has a token and tiles, and otherwise the plain plan.

import { useState } from 'react';
import { View } from 'react-native';
import { lazyOr } from '@/lib/lazy-or';
import { mapboxToken } from '@/lib/settings';
import { useConnection } from '@/store/connection.store';
import { radius, themedStyles } from '@/theme';
import type { MapProps } from './pins';
import { Plan } from './Plan';

const MapboxMap = lazyOr(() => import('./MapboxMap'), Plan);

export function CampusMap(props: MapProps) {
  const styles = useStyles();
  const [failed, setFailed] = useState(false);
  const offline = useConnection(state => state.offline);
  return (
    <View style={styles.frame}>
      {mapboxToken && !failed && !offline ? (
        <MapboxMap
          {...props}
          token={mapboxToken}
          onFail={() => setFailed(true)}
          meanwhile={<Plan {...props} />}
        />
      ) : (
        <Plan {...props} />
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.tones.brand.tint,
  },
}));
