import { metresBetween } from '@chores/core';
import { QueryClientProvider } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { renderScreen } from '@test/renderScreen';
import { IDS, NOW, renderWithData } from '@test/renderWithData';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { isLoopback } from '@/api/serverAddress';
import { ZoneEditorScreen } from '@/screens/parent/ZoneEditorScreen';
import { MapScreen } from '@/screens/tabs/MapScreen';
import { cameraOn, metresPerPixel, pixelOf, placeAt, project, readPlace } from '@/utils/map';
import { DrawnMap } from './DrawnMap';

jest.mock('react-native-maps', () => {
  const { Component, createElement } = jest.requireActual('react');
  class MapView extends Component {
    animateToRegion() {}
    render() {
      return createElement('MapView', this.props);
    }
  }
  return {
    __esModule: true,
    default: MapView,
    Circle: 'MapCircle',
    Marker: 'MapMarker',
    Polyline: 'MapPolyline',
  };
});

const SIZE = { width: 300, height: 300 };
const position = { lat: 52.52, lng: 13.405, accuracyM: 12, at: NOW };
const answers = {
  getPosition: () => ({ position }),
  getRoute: () => ({ points: [{ ...position, lat: 52.51 }, position] }),
  getCareLink: () => ({
    linkId: 'first',
    state: 'connected',
    serverUrl: 'https://chores.example.com',
  }),
};
// No Google Maps key is set here, so Android draws its own map.
const isDrawn = Platform.OS === 'android';

async function open(component, params?: object) {
  const data = await renderWithData(<></>, { answers });
  const wrapper = (props) => <QueryClientProvider client={data.client.queries} {...props} />;
  await renderScreen(component, { params, wrapper });
  return data;
}

const layOutDrawnMap = () =>
  fireEvent(screen.getByTestId('drawn-map'), 'layout', { nativeEvent: { layout: SIZE } });

/** A gesture on the drawn map that begins at its first event. */
const make = (gesture: string, ...[start, ...rest]: object[]) =>
  act(async () =>
    fireGestureHandler(getByGestureTestId(`map-${gesture}`), [
      { ...start, state: State.BEGAN },
      { ...start, state: State.ACTIVE },
      ...rest,
    ]),
  );

test('the Map shows the last position, and the route on the map that the phone has', async () => {
  await open(MapScreen);
  expect(await screen.findByText('Mia · just now')).toBeTruthy();
  await screen.findByText(/16:00|4:00 PM/);
  if (isDrawn) {
    layOutDrawnMap();
    expect(screen.getByTestId('route', { includeHiddenElements: true })).toBeTruthy();
  } else {
    expect(screen.UNSAFE_getByType('MapPolyline').props.coordinates).toHaveLength(2);
  }
});

test('the drawn map follows a drag, and zooms about the fingers', async () => {
  const onPick = jest.fn();
  const scene = { child: { name: 'Mia', color: '#58CC02' }, position: null, zones: [] };
  await renderScreen(() => (
    <DrawnMap scene={scene} focus={[position]} subject="" onPick={onPick} />
  ));
  layOutDrawnMap();
  async function metresAway(x: number) {
    await make('tap', { x, y: 150 });
    return metresBetween(position, onPick.mock.lastCall[0]);
  }
  const before = await metresAway(250);
  await make('drag', ...[0, 20, 50].map((translationX) => ({ translationX })));
  expect(await metresAway(200)).toBeCloseTo(0);
  await make('pinch', ...[1, 1.5, 2].map((scale) => ({ scale, focalX: 200, focalY: 150 })));
  expect(await metresAway(200)).toBeCloseTo(0);
  expect(await metresAway(300)).toBeCloseTo(before / 2);
});

test('a tap on the map places a new zone', async () => {
  const { queued } = await open(ZoneEditorScreen, { childId: IDS.mia });
  await screen.findByText('Use last position');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Home');
  if (isDrawn) {
    layOutDrawnMap();
    await make('tap', { x: 150, y: 150 });
  } else {
    const coordinate = { latitude: position.lat, longitude: position.lng };
    fireEvent(screen.getByTestId('street-map'), 'press', { nativeEvent: { coordinate } });
  }
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));
  expect(queued()).toMatchObject([
    {
      name: 'createZone',
      input: { body: { name: 'Home', lat: 52.52, lng: 13.405, radiusM: 100 } },
    },
  ]);
});

test.each([
  ['at the equator', { lat: 0, lng: 0 }, { lat: 0.01, lng: -0.01 }],
  ['in the far north', { lat: 78.2, lng: 15.6 }, { lat: 78.21, lng: 15.7 }],
  ['across the date line', { lat: -16.8, lng: 179.99 }, { lat: -16.81, lng: -179.99 }],
])('the drawn map fits two places and is to scale %s', (_, ...places) => {
  const camera = cameraOn(places, SIZE);
  const [a, b] = places.map((place) => pixelOf(camera, project(place)));
  expect(Math.max(...[a.x, a.y, b.x, b.y].map(Math.abs))).toBeLessThan(SIZE.width / 2);
  const drawnMetres = Math.hypot(a.x - b.x, a.y - b.y) * metresPerPixel(camera);
  expect(drawnMetres).toBeCloseTo(metresBetween(...places), 0);
  expect(metresBetween(placeAt(camera, b), places[1])).toBeLessThan(0.01);
});

test.each([
  ['52.52,13.405', { lat: 52.52, lng: 13.405 }],
  ['(52,52 −13,405)', { lat: 52.52, lng: -13.405 }],
  ['33.9° s, 70.6° W', { lat: -33.9, lng: -70.6 }],
  ['N 40.7128 W 74.0060', { lat: 40.7128, lng: -74.006 }],
  ['S 33.92, E 18.42', { lat: -33.92, lng: 18.42 }],
  ['74.006W 40.7128N', { lat: 40.7128, lng: -74.006 }],
  ['52°30′0″N 13°15′0″W', { lat: 52.5, lng: -13.25 }],
  [`33°45'00.0"S 18°30'00.0"E`, { lat: -33.75, lng: 18.5 }],
  ['\u200e+٥٢.٥; –13.4\n', { lat: 52.5, lng: -13.4 }],
  ...[
    '91, 0',
    'Main Street',
    '12 Elm Street, Apt 4',
    '12 W 4',
    '52,52',
    '52.52, 13.405, 17',
    '52.31.12, 13.24.18',
    '40.7 N, 74.0 N',
    '-33.9 S, 18.4 E',
    "51°30', -0°7'",
    'https://maps.example/7/9',
  ].map((text) => [text, undefined]),
])('the coordinates %s are read as %j', (text, place) => {
  expect(readPlace(text)).toEqual(place);
});

test('only an address of the server’s own computer counts as out of a phone’s reach', () => {
  const own = ['http://localhost', 'http://127.0.0.1:3000', 'http://[::1]:3000'];
  const others = ['http://192.168.1.5:3000', 'https://localhost.example.com'];
  expect([...own, ...others].filter(isLoopback)).toEqual(own);
});
