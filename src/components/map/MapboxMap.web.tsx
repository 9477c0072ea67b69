// Mapbox in a browser. It uses mapbox-gl itself, since the wrapper there reports neither taps nor
// failed tiles.

import 'mapbox-gl/dist/mapbox-gl.css';
import { Map as MapboxGlMap, supported, type MapTap } from 'mapbox-gl';
import { useEffect, useEffectEvent, useRef } from 'react';
import { size } from '@/theme';
import { coordinatesOf, EDGE, useMapboxLayers, type MapboxProps } from './mapbox-layers';

const REACH = size.touch / 4;

export default function MapboxMap(props: MapboxProps) {
  const { token, bounds, selected, onSelect, onPick, onFail } = props;
  const { shape, colors, styleUrl } = useMapboxLayers(props);
  const frame = useRef<HTMLDivElement>(null);
  const shown = useRef<MapboxGlMap>(undefined);

  const addPins = useEffectEvent((map: MapboxGlMap) => {
    map.addSource('pins', { type: 'geojson', data: shape });
    map.addLayer({
      id: 'pin-discs',
      type: 'circle',
      source: 'pins',
      paint: {
        'circle-color': ['get', 'color'],
        'circle-radius': ['get', 'radius'],
        'circle-stroke-color': colors.card,
        'circle-stroke-width': 3,
      },
    });
    map.addLayer({
      id: 'pin-names',
      type: 'symbol',
      source: 'pins',
      layout: {
        'text-field': ['get', 'name'],
        'text-size': 13,
        'text-anchor': 'top',
        'text-offset': [0, 1.2],
      },
      paint: { 'text-color': colors.text, 'text-halo-color': colors.card, 'text-halo-width': 1.5 },
    });
    if (selected) map.easeTo({ center: coordinatesOf(selected) });
    shown.current = map;
  });

  const tapped = useEffectEvent(({ point: { x, y }, lngLat }: MapTap) => {
    const near = shown.current?.queryRenderedFeatures(
      [
        [x - REACH, y - REACH],
        [x + REACH, y + REACH],
      ],
      { layers: ['pin-discs'] }
    );
    const id = near?.find(feature => feature.properties.id)?.properties.id;
    if (id) onSelect?.(id);
    onPick?.(lngLat.wrap());
  });

  const fail = useEffectEvent(onFail);
  const corners = useEffectEvent(() => [bounds.west, bounds.south, bounds.east, bounds.north]);

  useEffect(() => {
    const container = frame.current;
    if (!container || !supported()) return fail();
    const map = new MapboxGlMap({
      container,
      accessToken: token,
      style: styleUrl,
      bounds: corners(),
      fitBoundsOptions: { padding: EDGE },
    });
    map
      .on('load', () => addPins(map))
      .on('error', () => fail())
      .on('click', tap => tapped(tap));
    const resizing = new ResizeObserver(() => map.resize());
    resizing.observe(container);
    return () => {
      shown.current = undefined;
      resizing.disconnect();
      map.remove();
    };
  }, [token, styleUrl]);

  useEffect(() => void shown.current?.getSource('pins').setData(shape), [shape]);

  const { lat, lng } = selected ?? {};
  useEffect(() => {
    if (lat !== undefined && lng !== undefined) shown.current?.easeTo({ center: [lng, lat] });
  }, [lat, lng]);

  return <div ref={frame} style={{ position: 'absolute', inset: 0 }} />;
}
