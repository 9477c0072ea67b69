// The brand's teal gradient.

import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';
import { usePalette } from '@/theme';

export function Gradient(props: ViewProps) {
  const { header, headerEnd } = usePalette();
  return <LinearGradient colors={[header, headerEnd]} start={[0, 0]} end={[1, 1]} {...props} />;
}
