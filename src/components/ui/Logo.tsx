// Verandah's mark: a roof over posts.

import { Image, View } from 'react-native';
import { usePalette } from '@/theme';

export function Logo({ size, onHeader }: { size: number; onHeader?: boolean }) {
  const colors = usePalette();
  const backgroundColor = onHeader ? colors.headerButton : colors.header;
  return (
    <View aria-hidden style={{ padding: size * 0.15, borderRadius: size * 0.28, backgroundColor }}>
      <Image
        source={require('../../../assets/mark.png')}
        style={{ width: size * 0.7, height: size * 0.7 }}
      />
    </View>
  );
}
