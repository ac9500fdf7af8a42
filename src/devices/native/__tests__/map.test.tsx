import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Platform, Text } from 'react-native';
import MapView, {
  Marker,
  Polyline,
  UrlTile,
  type MapMarkerProps,
  type MapUrlTileProps,
  type MapViewProps as LibraryProps,
  type MarkerDragStartEndEvent,
} from 'react-native-maps';
import type { MapMarker, MapViewProps } from '../../map';
import { map } from '../map';

// The library's own components run. Only its native module is missing here.
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

const VADUZ = { lat: 47.141, lon: 9.521 };
const tiles = { url: 'https://run.example/map/tiles/a/dark', folder: 'a/dark', offline: false };
const basics: MapViewProps = { camera: { center: VADUZ, radiusM: 500 }, scheme: 'dark', tiles };
const pin: MapMarker = {
  id: 'pin',
  position: VADUZ,
  label: 'Städtle Corner',
  size: { width: 44, height: 44 },
  content: <Text>4</Text>,
};

const mapWith = (props: Partial<MapViewProps> = {}) => <map.View {...basics} {...props} />;
const viewProps = () => screen.UNSAFE_getByType(MapView).props as LibraryProps;
const tileProps = () => screen.UNSAFE_getByType(UrlTile).props as MapUrlTileProps;
const marker = () => screen.UNSAFE_getByType(Marker);

const reportReady = () => fireEvent(screen.root, 'mapReady');

function showMap(props?: Partial<MapViewProps>) {
  render(mapWith(props));
  reportReady();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', 'standard'],
  ['android', 'none'],
] as const)(
  'on %s, our tiles replace the base map and share the offline store',
  (system, mapType) => {
    jest.replaceProperty(Platform, 'OS', system);
    showMap();
    expect(viewProps().mapType).toBe(mapType);
    expect(tileProps()).toMatchObject({
      urlTemplate: 'https://run.example/map/tiles/a/dark/{z}/{x}/{y}',
      tileCachePath: expect.stringMatching(/^file:.*\/tiles\/a\/dark$/),
      tileSize: 512,
      maximumNativeZ: 18,
      shouldReplaceMapContent: true,
      offlineMode: false,
    } satisfies MapUrlTileProps);

    screen.rerender(mapWith({ tiles: { ...tiles, offline: true } }));
    expect(tileProps().offlineMode).toBe(true);
  },
);

test('another edition gets a new overlay, with the route added after it', () => {
  const lines = [[VADUZ, { lat: 47.15, lon: 9.52 }]];
  const overlays = () =>
    [screen.UNSAFE_getByType(UrlTile), ...screen.UNSAFE_getAllByType(Polyline)].map(
      ({ instance }) => instance,
    );
  showMap({ lines });
  const before = overlays();
  screen.rerender(mapWith({ lines, tiles: { ...tiles, folder: 'b/dark' } }));
  expect(overlays().map((overlay) => before.includes(overlay))).toEqual([false, false, false]);
});

test('the camera waits for the map, and leaves it to the runner until there is a new one', () => {
  const move = jest.spyOn(MapView.prototype, 'animateToRegion').mockImplementation();
  render(mapWith());
  expect(move).not.toHaveBeenCalled();
  reportReady();
  act(() => void viewProps().onPanDrag({} as never));
  screen.rerender(mapWith({ bottomInset: 120 }));
  expect(move).toHaveBeenCalledTimes(1);

  const acrossTheDateLine = [
    { lat: -16.8, lon: 179.99 },
    { lat: -16.78, lon: -179.97 },
  ];
  screen.rerender(mapWith({ camera: { fit: acrossTheDateLine } }));
  expect(move.mock.lastCall[0]).toEqual({
    latitude: expect.closeTo(-16.79, 4),
    longitude: expect.closeTo(-179.99, 4),
    latitudeDelta: expect.closeTo(0.026, 4),
    longitudeDelta: expect.closeTo(0.052, 4),
  });
});

test('on Android, a marker is centered, and drawn again once a photo has had time to load', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  showMap({ markers: [pin] });
  const redraw = jest.spyOn(marker().instance, 'redraw').mockImplementation();
  expect((marker().props as MapMarkerProps).anchor).toEqual({ x: 0.5, y: 0.5 });
  jest.advanceTimersByTime(60_000);
  expect(redraw).toHaveBeenCalledTimes(3);
});

test('a marker that is dropped out of range returns to its position', () => {
  const onDragEnd = jest.fn();
  showMap({ markers: [{ ...pin, onDragEnd }] });
  const dragged = marker().instance;
  const drop = {
    nativeEvent: { coordinate: { latitude: 47.2, longitude: 9.6 } },
  } as MarkerDragStartEndEvent;
  act(() => (marker().props as MapMarkerProps).onDragEnd(drop));
  expect(onDragEnd).toHaveBeenCalledWith({ lat: 47.2, lon: 9.6 });
  expect(marker().instance === dragged).toBe(false);
  expect(marker().props.coordinate).toEqual({ latitude: VADUZ.lat, longitude: VADUZ.lon });
});

test('the store holds its own downloads and whatever the overlay saved, an error page too', async () => {
  showMap();
  jest.useRealTimers();
  const saved = new File(`${tileProps().tileCachePath}/15/7/9`);
  saved.create({ intermediates: true });
  saved.write('<html>Bad gateway</html>');
  await map.tileStore.download(
    `${tiles.url}/16/1/2`,
    'a/dark/16/1/2',
    new AbortController().signal,
  );

  const [errorPage, download] = await map.tileStore.list();
  expect(errorPage).toMatchObject({ path: 'a/dark/15/7/9', bytes: 24, usedAt: saved.lastModified });
  expect(String.fromCharCode(...errorPage.ending)).toBe('y</html>');
  expect(download.path).toBe('a/dark/16/1/2');

  await map.tileStore.remove(errorPage.path);
  expect(await map.tileStore.list()).toEqual([download]);
  await map.tileStore.clear();
  expect(await map.tileStore.list()).toEqual([]);
});
