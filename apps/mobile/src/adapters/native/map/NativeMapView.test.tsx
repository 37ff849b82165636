import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Text } from 'react-native';
import { NativeMapView } from './NativeMapView';

const mockViewState = { center: [4.9, 52.37], zoom: 12, bounds: [4.8, 52.3, 5, 52.4] };
const mockNativeMethods = {
  getViewState: async () => mockViewState,
  setStop: jest.fn(async () => {}),
  refresh: jest.fn(),
};
/** Not reset between tests, like the native cache. */
const mockTileCacheSizes = [];

jest.mock('@maplibre/maplibre-react-native', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  const createComponent = (testID) =>
    function NativeComponent({ ref, ...props }) {
      useImperativeHandle(ref, () => mockNativeMethods);
      return <View {...props} testID={testID} />;
    };
  return {
    Map: createComponent('map'),
    Camera: createComponent('camera'),
    GeoJSONSource: createComponent('source'),
    Layer: createComponent('layer'),
    ViewAnnotation: createComponent('annotation'),
    OfflineManager: { setMaximumAmbientCacheSize: async (byteCount) => mockTileCacheSizes.push(byteCount) },
  };
});

function renderMap(props = {}) {
  render(
    <NativeMapView
      styleUrl="https://tiles.example.com/dark"
      colorScheme="dark"
      initialCamera={{ center: { lat: 52.37, lng: 4.9 }, zoom: 12 }}
      isInteractive
      onLoadError={jest.fn()}
      {...props}
    />,
  );
}

function emitMapEvent(eventName, nativeEvent = null) {
  return act(async () => fireEvent(screen.getByTestId('map'), eventName, { nativeEvent }));
}

function buildMarker(overrides) {
  const coordinates = { lat: 52.37, lng: 4.9 };
  return {
    id: 'a',
    coordinates,
    accessibilityLabel: 'Porsche 911',
    renderContent: () => <Text>911</Text>,
    ...overrides,
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('passes the initial centre as longitude, latitude', () => {
  renderMap();

  expect(screen.getByTestId('camera').props.initialViewState).toMatchObject({ center: [4.9, 52.37], zoom: 12 });
});

test('converts bounds across the antimeridian and beyond the poles to bounds that Android accepts', () => {
  renderMap({ initialCamera: { bounds: [170, -95, -170, 95], padding: 20 } });

  expect(screen.getByTestId('camera').props.initialViewState.bounds).toEqual([170, -85.05, 190, 85.05]);
});

test('adds topInset and bottomInset to the padding of the bounds', () => {
  renderMap({ initialCamera: { bounds: [4, 52, 5, 53], padding: 20, topInset: 5, bottomInset: 30 } });

  expect(screen.getByTestId('camera').props.initialViewState.padding).toEqual({
    top: 25,
    right: 20,
    bottom: 50,
    left: 20,
  });
});

test('reports the first viewport only once the map has loaded', async () => {
  const onViewportChange = jest.fn();
  renderMap({ onViewportChange });

  await emitMapEvent('regionDidChange', { ...mockViewState, zoom: 0 });
  await emitMapEvent('didFinishLoadingMap');

  expect(onViewportChange.mock.calls).toEqual([[{ ...mockViewState, center: { lat: 52.37, lng: 4.9 } }]]);
});

test('reports the viewport after a movement', async () => {
  const onViewportChange = jest.fn();
  renderMap({ onViewportChange });
  await emitMapEvent('didFinishLoadingMap');

  await emitMapEvent('regionDidChange', { ...mockViewState, zoom: 9 });

  expect(onViewportChange).toHaveBeenLastCalledWith(expect.objectContaining({ zoom: 9 }));
});

test('postpones a camera movement until the map has loaded', async () => {
  const ref = createRef();
  renderMap({ ref });

  ref.current.moveCamera({ center: { lat: 35.7, lng: 139.7 }, zoom: 10 });
  expect(mockNativeMethods.setStop).not.toHaveBeenCalled();
  await emitMapEvent('didFinishLoadingMap');

  expect(mockNativeMethods.setStop).toHaveBeenCalledWith(expect.objectContaining({ center: [139.7, 35.7], zoom: 10 }));
});

test('reports the coordinates of a press', async () => {
  const onPress = jest.fn();
  renderMap({ onPress });

  await emitMapEvent('press', { lngLat: [4.9, 52.37] });

  expect(onPress).toHaveBeenCalledWith({ lat: 52.37, lng: 4.9 });
});

test('reports a style that fails to load', async () => {
  const onLoadError = jest.fn();
  renderMap({ onLoadError });

  await emitMapEvent('didFailLoadingMap');

  expect(onLoadError).toHaveBeenCalledTimes(1);
});

test('reports a marker press to the marker and not to the map', () => {
  const marker = buildMarker({ onPress: jest.fn() });
  const stopPropagation = jest.fn();
  renderMap({ markers: [marker] });

  fireEvent.press(screen.getByRole('button', { name: 'Porsche 911' }), { stopPropagation });

  expect(marker.onPress).toHaveBeenCalledTimes(1);
  expect(stopPropagation).toHaveBeenCalled();
});

test("refreshes a marker's snapshot when its content changes", () => {
  const renderContent = (onContentChange) => <Text onLayout={onContentChange}>911</Text>;
  renderMap({ markers: [buildMarker({ renderContent })] });
  jest.runAllTimers();
  mockNativeMethods.refresh.mockClear();

  fireEvent(screen.getByText('911'), 'layout');
  jest.runAllTimers();

  expect(mockNativeMethods.refresh).toHaveBeenCalledTimes(1);
});

test("refreshes a marker's snapshot when a new style has loaded", async () => {
  renderMap({ markers: [buildMarker()] });
  jest.runAllTimers();
  mockNativeMethods.refresh.mockClear();

  await emitMapEvent('didFinishLoadingStyle');
  jest.runAllTimers();

  expect(mockNativeMethods.refresh).toHaveBeenCalledTimes(1);
});

test('keeps the attribution above the covered area', () => {
  renderMap({ bottomInset: 120 });

  expect(screen.getByTestId('map').props.attributionPosition.bottom).toBeGreaterThan(120);
});

test('sets the size of the tile cache once for all maps', () => {
  renderMap();
  renderMap();

  expect(mockTileCacheSizes).toEqual([157_286_400]);
});
