import { DEGREE_M, type Place } from '@chores/core';
import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, type LatLng, Marker, Polyline } from 'react-native-maps';
import { useOwnView } from '@/hooks/useLocation';
import { useReducedMotion } from '@/hooks/useMotion';
import { type MapProps, regionOf } from '@/utils/map';
import { MapButtons } from './MapButtons';
import { ChildMarker, SosMarker, useInks, ZoneLabel } from './MapMarkers';

const CENTRED = { x: 0.5, y: 0.5 };
const GLIDE_MS = 300;

const coordinateOf = ({ lat, lng }: Place) => ({ latitude: lat, longitude: lng });
const faint = (color: string) => `${color}26`;

/** The phone's own map. It fills its parent. */
export function StreetMap({ scene, focus, subject, onPick }: MapProps) {
  const { child, position, zones, route, sos } = scene;
  const map = useRef<MapView>(null);
  const inks = useInks(scene);
  const glideMs = useReducedMotion() ? 1 : GLIDE_MS;
  const [touched, setTouched] = useOwnView<true>(subject);
  const region = useMemo(() => regionOf(focus), [focus]);
  const line = useMemo(() => route?.map(coordinateOf) ?? [], [route]);

  useEffect(() => {
    if (!touched) map.current?.animateToRegion(region, glideMs);
  }, [touched, region, glideMs]);

  const pick = ({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }) =>
    onPick?.({ lat: coordinate.latitude, lng: coordinate.longitude });

  return (
    <View className="flex-1">
      <View className="flex-1" onTouchStart={() => setTouched(true)}>
        <MapView
          ref={map}
          testID="street-map"
          style={StyleSheet.absoluteFill}
          initialRegion={region}
          rotateEnabled={false}
          pitchEnabled={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
          onPress={pick}
          // Google's map reports a tap on a named place, such as a school, only here.
          onPoiClick={pick}
        >
          {zones.map((zone) => (
            <Circle
              key={zone.id}
              center={coordinateOf(zone)}
              radius={zone.radiusM}
              strokeWidth={2}
              strokeColor={inks.zone(zone)}
              fillColor={faint(inks.zone(zone))}
            />
          ))}
          {zones
            .filter(({ name }) => name)
            .map((zone) => (
              <Marker
                key={`${zone.id} label`}
                coordinate={coordinateOf({ ...zone, lat: zone.lat + zone.radiusM / DEGREE_M })}
                anchor={CENTRED}
              >
                <ZoneLabel {...zone} />
              </Marker>
            ))}
          {line.length > 1 && (
            <Polyline coordinates={line} strokeColor={inks.route} strokeWidth={4} />
          )}
          {position?.accuracyM ? (
            <Circle
              center={coordinateOf(position)}
              radius={position.accuracyM}
              strokeWidth={0}
              fillColor={faint(inks.position)}
            />
          ) : null}
          {position && (
            <Marker
              coordinate={coordinateOf(position)}
              anchor={CENTRED}
              zIndex={1}
              title={child.name}
            >
              <ChildMarker name={child.name} color={inks.position} />
            </Marker>
          )}
          {sos && (
            <Marker coordinate={coordinateOf(sos)} anchor={CENTRED} zIndex={2} title="SOS">
              <SosMarker />
            </Marker>
          )}
        </MapView>
      </View>
      <MapButtons onRecentre={() => setTouched(null)} />
    </View>
  );
}
