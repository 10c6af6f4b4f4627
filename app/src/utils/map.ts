import {
  type Child,
  DEGREE_M,
  type LocationPoint,
  type Place,
  place,
  radians,
  westernDigits,
  wrappedLng,
} from '@chores/core';
import { pair } from '@mapbox/sexagesimal';

/** A place and what lies around it. */
export type Area = Place & { radiusM?: number };

export type DrawnZone = Required<Area> & { id: string; name: string; chosen?: boolean };

/** What both kinds of map draw. */
export interface Scene {
  child: Pick<Child, 'name' | 'color'>;
  position: (LocationPoint & { stale: boolean }) | null;
  zones: DrawnZone[];
  route?: Place[];
  sos?: Place | null;
}

export interface MapProps {
  scene: Scene;
  /** The map keeps these in view until somebody moves it. */
  focus: Area[];
  /** A new value brings a moved map back to `focus`. */
  subject: string;
  onPick?: (place: Place) => void;
}

// The drawn map is a Mercator projection, whose unit here is a degree of longitude.

export interface Spot {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The spot in the middle of the map, and the units that a pixel covers. */
export type Camera = Spot & { scale: number };

const MOST_LAT = 85;
const SCALES = { closest: 0.25 / DEGREE_M, furthest: 1 };
const LEAST_SPAN_M = 400;
/** Room around the focus for markers, labels and buttons. */
const MARGIN = 1.6;

const within = (value: number, least: number, most: number) =>
  Math.min(most, Math.max(least, value));

export const project = ({ lat, lng }: Place): Spot => ({
  x: lng,
  y: -Math.asinh(Math.tan(radians(within(lat, -MOST_LAT, MOST_LAT)))) / radians(1),
});

const unproject = ({ x, y }: Spot): Place => ({
  lat: Math.atan(Math.sinh(radians(-y))) / radians(1),
  lng: wrappedLng(x),
});

const unitM = (lat: number) => DEGREE_M * Math.cos(radians(within(lat, -MOST_LAT, MOST_LAT)));

/** The middle of some areas and the degrees that show them all, in react-native-maps' form. */
export function regionOf(areas: Area[]) {
  const [first] = areas;
  if (!first) return { latitude: 20, longitude: 0, latitudeDelta: 120, longitudeDelta: 120 };
  const [lats, lngs]: [number[], number[]] = [[], []];
  for (const { lat, lng, radiusM = 0 } of areas) {
    // Counted from the first, so that areas on both sides of the date line stay neighbours.
    const east = first.lng + wrappedLng(lng - first.lng);
    lats.push(lat - radiusM / DEGREE_M, lat + radiusM / DEGREE_M);
    lngs.push(east - radiusM / unitM(lat), east + radiusM / unitM(lat));
  }
  const middle = (values: number[]) => (Math.min(...values) + Math.max(...values)) / 2;
  const span = (values: number[], least: number) =>
    Math.max(least, (Math.max(...values) - Math.min(...values)) * MARGIN);
  return {
    latitude: middle(lats),
    longitude: wrappedLng(middle(lngs)),
    latitudeDelta: Math.min(2 * MOST_LAT, span(lats, LEAST_SPAN_M / DEGREE_M)),
    longitudeDelta: Math.min(360, span(lngs, LEAST_SPAN_M / unitM(first.lat))),
  };
}

export function cameraOn(areas: Area[], { width, height }: Size): Camera {
  const { latitude: lat, longitude: lng, latitudeDelta, longitudeDelta } = regionOf(areas);
  const unitsHigh = (latitudeDelta * DEGREE_M) / unitM(lat);
  const scale = Math.max(longitudeDelta / width, unitsHigh / height);
  return { ...project({ lat, lng }), scale: within(scale, SCALES.closest, SCALES.furthest) };
}

// Pixels are counted from the middle of the map.

export const pixelOf = (camera: Camera, { x, y }: Spot): Spot => ({
  x: wrappedLng(x - camera.x) / camera.scale,
  y: (y - camera.y) / camera.scale,
});

export const placeAt = ({ x, y, scale }: Camera, pixel: Spot): Place =>
  unproject({ x: x + pixel.x * scale, y: y + pixel.y * scale });

export const metresPerPixel = (camera: Camera, { lat } = unproject(camera)): number =>
  camera.scale * unitM(lat);

/** Zooms in by a factor, and carries what lay at one pixel to another. */
export function moved(camera: Camera, from: Spot, to: Spot, zoom = 1): Camera {
  const scale = within(camera.scale / zoom, SCALES.closest, SCALES.furthest);
  const { y: edge } = project({ lat: -MOST_LAT, lng: 0 });
  return {
    x: camera.x + from.x * camera.scale - to.x * scale,
    y: within(camera.y + from.y * camera.scale - to.y * scale, -edge, edge),
    scale,
  };
}

export const MIDDLE: Spot = { x: 0, y: 0 };

/** The longest round distance that fits in so many pixels. */
export function roundDistance(camera: Camera, mostPixels: number) {
  const most = metresPerPixel(camera) * mostPixels;
  const power = 10 ** Math.floor(Math.log10(most));
  const metres = power * ([5, 2].find((step) => step * power <= most) ?? 1);
  return { metres, pixels: metres / metresPerPixel(camera) };
}

/** What the library would guess at: two points in a number, a minus beside a letter or on 0°. */
const UNCLEAR = /\.\d*\.|-.*[NSEW]|[NSEW].*-|-0+[°º˚]\s*\d/i;
/** No compass letters, or one for each axis. */
const SIDES = /^([NS][EW]|[EW][NS])?$/i;

/** Reads "52.52, 13.405", "52,52 13,405", "S 33.9 E 18.4" or 52°31′12″N 13°24′18″E, and no other text. */
export function readPlace(text: string): Place | undefined {
  const plain = westernDigits(text)
    .replace(/[−–]/g, '-')
    .replace(/[()[\]+;\p{Cf}]/gu, ' ');
  const pointed = plain.includes('.') ? plain : plain.replace(/(\d),(\d)/g, '$1.$2');
  if (UNCLEAR.test(pointed) || !SIDES.test(pointed.replace(/[^NSEW]/gi, ''))) return undefined;
  const [lat, lng] = pair(pointed) ?? [];
  return place.safeParse({ lat, lng }).data;
}

/** To about a metre. */
export const formatPlace = ({ lat, lng }: Place): string => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

/** What fingers, a mouse and a keyboard can do to the drawn map. Spots are pixels from its middle. */
export interface Steering {
  move(from: Spot, to: Spot, zoom?: number): void;
  pick(at: Spot): void;
}

/** A press that strays by fewer pixels is still a tap. */
export const TAP_SLOP = 6;
