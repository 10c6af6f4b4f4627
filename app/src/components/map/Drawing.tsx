import type { Place } from '@chores/core';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useColors } from '@/hooks/useColors';
import {
  type Area,
  type Camera,
  metresPerPixel,
  pixelOf,
  project,
  type Scene,
  type Size,
  type Spot,
} from '@/utils/map';
import { ChildMarker, SosMarker, useInks, ZoneLabel } from './MapMarkers';

const PIN_BOX = { width: 160, height: 60 };

/** Lines `step` pixels apart, two of which cross at `origin`. */
function gridPath(origin: Spot, step: number, { width, height }: Size): string {
  const lines = (start: number, length: number) => {
    const first = start - Math.ceil((start + length / 2) / step) * step;
    return Array.from({ length: Math.ceil(length / step) + 1 }, (_, index) => first + index * step);
  };
  return [
    ...lines(origin.x, width).map((x) => `M${x} ${-height / 2}v${height}`),
    ...lines(origin.y, height).map((y) => `M${-width / 2} ${y}h${width}`),
  ].join('');
}

function Route({ places, camera, ink }: { places: Place[]; camera: Camera; ink: string }) {
  const { card } = useColors();
  const spots = useMemo(() => places.map(project), [places]);
  const pixels = spots.map((spot) => pixelOf(camera, spot));
  const [start, end] = [pixels[0], pixels.at(-1)];
  if (!start || !end) return null;
  const d = `M${pixels.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
  return (
    <G fill="none" strokeLinejoin="round" strokeLinecap="round">
      <Path testID="route" d={d} stroke={ink} strokeWidth={4} />
      <Circle cx={start.x} cy={start.y} r={5} fill={card} stroke={ink} strokeWidth={3} />
      <Circle cx={end.x} cy={end.y} r={7} fill={ink} stroke={card} strokeWidth={2} />
    </G>
  );
}

/** Centres a view on a pixel. */
function Pin({ at, size, children }: { at: Spot; size: Size; children: ReactNode }) {
  if (Math.abs(at.x) > size.width || Math.abs(at.y) > size.height) return null;
  const left = at.x + (size.width - PIN_BOX.width) / 2;
  const top = at.y + (size.height - PIN_BOX.height) / 2;
  return (
    <View className="absolute items-center justify-center" style={{ ...PIN_BOX, left, top }}>
      {children}
    </View>
  );
}

interface DrawingProps {
  scene: Scene;
  camera: Camera;
  size: Size;
  grid: { origin: Spot; step: number };
}

/** A scene to scale, on a grid that shows how the map moves. */
export function Drawing({ scene, camera, size, grid }: DrawingProps) {
  const { child, position, zones, route, sos } = scene;
  const { brand } = useColors();
  const inks = useInks(scene);
  const pixel = (place: Place) => pixelOf(camera, project(place));
  const circle = (area: Area) => {
    const { x: cx, y: cy } = pixel(area);
    return { cx, cy, r: (area.radiusM ?? 0) / metresPerPixel(camera, area) };
  };

  return (
    <View aria-hidden className="absolute inset-0 bg-brand-tint">
      <Svg
        {...size}
        viewBox={`${-size.width / 2} ${-size.height / 2} ${size.width} ${size.height}`}
      >
        <Path
          d={gridPath(pixelOf(camera, grid.origin), grid.step, size)}
          stroke={brand.text}
          strokeOpacity={0.12}
        />
        {zones.map((zone) => (
          <G key={zone.id} fill={inks.zone(zone)}>
            <Circle {...circle(zone)} fillOpacity={0.14} stroke={inks.zone(zone)} strokeWidth={2} />
            {zone.chosen && <Circle {...circle(zone)} r={5} />}
          </G>
        ))}
        {position?.accuracyM ? (
          <Circle
            {...circle({ ...position, radiusM: position.accuracyM })}
            fill={inks.position}
            fillOpacity={0.25}
          />
        ) : null}
        {route && <Route places={route} camera={camera} ink={inks.route} />}
      </Svg>
      {zones.map((zone) => {
        const { cx, cy, r } = circle(zone);
        return (
          <Pin key={zone.id} at={{ x: cx, y: cy - Math.max(r + 4, 32) }} size={size}>
            <ZoneLabel {...zone} />
          </Pin>
        );
      })}
      {position && (
        <Pin at={pixel(position)} size={size}>
          <ChildMarker name={child.name} color={inks.position} />
        </Pin>
      )}
      {sos && (
        <Pin at={pixel(sos)} size={size}>
          <SosMarker />
        </Pin>
      )}
    </View>
  );
}
