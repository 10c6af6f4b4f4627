import { LIMITS } from '@chores/core';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/common';
import { useOwnView } from '@/hooks/useLocation';
import {
  type Camera,
  cameraOn,
  type MapProps,
  metresPerPixel,
  MIDDLE,
  moved,
  placeAt,
  roundDistance,
  type Size,
  type Steering,
} from '@/utils/map';
import { formatDistance } from '@/utils/text';
import { Drawing } from './Drawing';
import { GestureSurface } from './GestureSurface';
import { MapButtons } from './MapButtons';

const SCALE_BAR_PIXELS = 100;

function ScaleBar({ metres, pixels }: { metres: number; pixels: number }) {
  return (
    <View testID="scale-bar" className="absolute bottom-3 left-3">
      <Text variant="tiny" weight="bold" tone="ink">
        {formatDistance(metres)}
      </Text>
      <View className="h-1.5 border-x-2 border-b-2 border-ink" style={{ width: pixels }} />
    </View>
  );
}

function SizedMap({ scene, focus, subject, onPick, size }: MapProps & { size: Size }) {
  const [own, setOwn] = useOwnView<Camera>(subject);
  const onFocus = useMemo(() => cameraOn(focus, size), [focus, size]);
  const camera = own ?? onFocus;
  const bar = roundDistance(camera, SCALE_BAR_PIXELS);

  const steering: Steering = {
    move: (from, to, zoom) => setOwn((last) => moved(last ?? onFocus, from, to, zoom)),
    pick(at) {
      if (!onPick) return;
      // The map stays under the finger, unless it is too far out for a zone to be seen.
      setOwn(metresPerPixel(camera) < LIMITS.zoneRadiusMin ? camera : null);
      onPick(placeAt(camera, at));
    },
  };
  const label = onPick ? 'Map. Enter picks its middle.' : `Map of ${scene.child.name}’s location.`;

  return (
    <>
      <Drawing
        scene={scene}
        camera={camera}
        size={size}
        grid={{ origin: onFocus, step: bar.pixels }}
      />
      <ScaleBar {...bar} />
      <GestureSurface label={label} size={size} steering={steering} />
      <MapButtons
        onRecentre={() => setOwn(null)}
        onZoom={(factor) => steering.move(MIDDLE, MIDDLE, factor)}
      />
    </>
  );
}

/** A map without streets, for where no map provider is at hand. It fills its parent. */
export function DrawnMap(props: MapProps) {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      testID="drawn-map"
      className="flex-1 select-none overflow-hidden"
      // A covered screen measures nothing on the web, and its map should keep its place.
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size && <SizedMap {...props} size={size} />}
    </View>
  );
}
