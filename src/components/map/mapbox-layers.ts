// The pins and the dot as GeoJSON that carries its own look, for Mapbox on phones and in browsers.

import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import type { Point } from '@/lib/geography';
import { usePalette } from '@/theme';
import type { MapProps } from './pins';

export interface MapboxProps extends MapProps {
  token: string;
  onFail: () => void;
}

export const EDGE = 40;

export const coordinatesOf = ({ lng, lat }: Point): [number, number] => [lng, lat];

const feature = (
  point: Point,
  properties: { id?: string; name: string; color: string; radius: number }
) => ({
  type: 'Feature' as const,
  geometry: { type: 'Point' as const, coordinates: coordinatesOf(point) },
  properties,
});

export function useMapboxLayers({ pins, selected, here }: MapProps) {
  const colors = usePalette();
  const shape = useMemo(() => {
    const features = pins.map(pin => {
      const look =
        pin.id === selected?.id
          ? { color: colors.accent, radius: 13 }
          : { color: colors.brand, radius: 10 };
      return feature(pin, { id: pin.id, name: pin.name, ...look });
    });
    if (here)
      features.push(feature(here, { name: 'You', color: colors.tones.info.text, radius: 7 }));
    return { type: 'FeatureCollection' as const, features };
  }, [pins, selected?.id, here, colors]);
  const styleUrl = `mapbox://styles/mapbox/${useColorScheme() === 'dark' ? 'dark-v11' : 'streets-v12'}`;
  return { shape, colors, styleUrl };
}
