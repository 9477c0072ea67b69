// Mapbox on a phone. Pins are layers, because marker views miss taps on Android.

import {
  Camera,
  CircleLayer,
  MapView,
  setAccessToken,
  setTelemetryEnabled,
  ShapeSource,
  SymbolLayer,
} from '@rnmapbox/maps';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { coordinatesOf, EDGE, useMapboxLayers, type MapboxProps } from './mapbox-layers';

const padding = { paddingTop: EDGE, paddingBottom: EDGE, paddingLeft: EDGE, paddingRight: EDGE };

export default function MapboxMap(props: MapboxProps) {
  const { token, bounds, selected, onSelect, onPick, onFail } = props;
  const { shape, colors, styleUrl } = useMapboxLayers(props);
  const [hasToken, setHasToken] = useState(false);
  const fail = useEffectEvent(onFail);

  // Android crashes if the map mounts before the token is set.
  useEffect(() => {
    setAccessToken(token).then(
      () => setHasToken(true),
      () => fail()
    );
  }, [token]);
  if (!hasToken) return null;

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={styleUrl}
      scaleBarEnabled={false}
      onMapLoadingError={onFail}
      // The location prompt promises that it stays on the phone.
      onDidFinishLoadingStyle={() => setTelemetryEnabled(false)}
      onPress={({ geometry }) => {
        const [lng = 0, lat = 0] = geometry.coordinates;
        onPick?.({ lat, lng });
      }}
    >
      <Camera
        defaultSettings={{
          bounds: { ne: [bounds.east, bounds.north], sw: [bounds.west, bounds.south] },
          padding,
        }}
        {...(selected && { centerCoordinate: coordinatesOf(selected), zoomLevel: 17 })}
        animationDuration={400}
      />
      <ShapeSource
        id="pins"
        shape={shape}
        onPress={
          onSelect &&
          (({ features }) => {
            const id = features.find(feature => feature.properties?.id)?.properties?.id;
            if (id) onSelect(id);
          })
        }
      >
        <CircleLayer
          id="pin-discs"
          style={{
            circleColor: ['get', 'color'],
            circleRadius: ['get', 'radius'],
            circleStrokeColor: colors.card,
            circleStrokeWidth: 3,
          }}
        />
        <SymbolLayer
          id="pin-names"
          style={{
            textField: ['get', 'name'],
            textSize: 13,
            textAnchor: 'top',
            textOffset: [0, 1.2],
            textColor: colors.text,
            textHaloColor: colors.card,
            textHaloWidth: 1.5,
          }}
        />
      </ShapeSource>
    </MapView>
  );
}
