import * as Location from 'expo-location';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { callAs, openApp, sees, tap } from './app';

jest.mock('@/lib/settings', () => ({
  ...jest.requireActual('@/lib/settings'),
  mapboxToken: 'pk.test',
}));
jest.mock('@rnmapbox/maps', () => {
  const { View } = require('react-native');
  const named = testID =>
    function Part(props) {
      return <View {...props} testID={testID} style={undefined} />;
    };
  return {
    ...Object.fromEntries(
      ['MapView', 'Camera', 'ShapeSource', 'CircleLayer', 'SymbolLayer'].map(name => [
        name,
        named(name),
      ])
    ),
    setAccessToken: async () => {},
  };
});
jest.mock('expo-location', () => {
  const permission = jest.fn();
  return {
    Accuracy: {},
    getForegroundPermissionsAsync: permission,
    requestForegroundPermissionsAsync: permission,
    async watchPositionAsync(_options, onMove) {
      onMove({ coords: { latitude: -37.7951, longitude: 144.959 } });
      return { remove() {} };
    },
  };
});

async function openMap(granted) {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted });
  await callAs('staff', 'POST /places', {
    body: {
      name: 'Library',
      description: 'Open all hours',
      lat: -37.795,
      lng: 144.959,
      category: 'study',
    },
  });
  await openApp('resident', '/map');
  return screen.findByTestId('ShapeSource');
}

test('Mapbox gets the pins and the dot, and a tapped pin opens', async () => {
  const source = await openMap(true);
  const { features } = source.props.shape;
  expect(
    features.map(({ properties, geometry }) => [properties.name, ...geometry.coordinates])
  ).toEqual([
    ['Library', 144.959, -37.795],
    ['You', 144.959, -37.7951],
  ]);
  await act(async () => fireEvent.press(source, { features }));
  expect(await screen.findByRole('heading', { name: 'Library' })).toBeOnTheScreen();
});

test('failed tiles give way to the plan, and denied location leaves out the dot and offers Settings', async () => {
  await openMap(false);
  fireEvent(screen.getByTestId('MapView'), 'mapLoadingError');
  expect(await screen.findByLabelText('Pin: Library')).toBeOnTheScreen();
  expect(screen.queryByLabelText('You are here')).toBeNull();
  await tap('Show my location');
  await sees('Open Settings');
});
