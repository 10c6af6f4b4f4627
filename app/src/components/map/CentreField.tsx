import { type Child, LIMITS } from '@chores/core';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button, Card } from '@/components/common';
import { FieldFrame } from '@/components/form/FieldFrame';
import { Input } from '@/components/form/Input';
import { useField } from '@/hooks/useField';
import { usePosition, useZones } from '@/hooks/useLocation';
import { formatPlace, readPlace } from '@/utils/map';
import { AnyMap, hasStreets } from './AnyMap';

interface CentreFieldProps {
  child: Child;
  /** The zone as the form has it so far. */
  draft: { id: string | undefined; name: string; radiusM: number | null };
}

/** A zone's centre: tapped on the map, typed, or taken from the child's position. */
export function CentreField({ child, draft }: CentreFieldProps) {
  const { value, error, change, frameRef, onFocus, onBlur } = useField<string>();
  const position = usePosition(child.id).position ?? null;
  const zones = useZones(child.id);
  // The map goes to a centre that was entered, but stays put for one that was tapped.
  const [entered, setEntered] = useState(0);
  const enter = (text: string) => {
    change(text);
    setEntered(entered + 1);
  };

  const radiusM = Math.min(
    LIMITS.zoneRadiusMax,
    Math.max(LIMITS.zoneRadiusMin, draft.radiusM || 0),
  );
  const area = useMemo(() => {
    const centre = readPlace(value);
    return centre && { ...centre, radiusM };
  }, [value, radiusM]);
  const focus = useMemo(() => {
    if (area) return [area];
    return position ? [{ ...position, radiusM: 2 * radiusM }] : zones;
  }, [area, position, radiusM, zones]);

  const others = zones.filter(({ id }) => id !== draft.id);
  const chosen = area ? [{ ...area, id: 'chosen', name: draft.name.trim(), chosen: true }] : [];
  const hint =
    hasStreets || focus.length > 0
      ? 'Tap the map to place the centre.'
      : `This map has no streets. Paste coordinates from a map app, or wait for ${child.name}’s first position.`;

  return (
    <View className="gap-1">
      <FieldFrame ref={frameRef} label="Centre" hint={hint} error={error}>
        <Input
          label="Coordinates"
          placeholder="Latitude, longitude"
          icon="navigate-outline"
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          value={value}
          invalid={error !== undefined}
          onChangeText={enter}
          onFocus={onFocus}
          onBlur={onBlur}
        />
        <Card padded={false}>
          <View className="h-64">
            <AnyMap
              scene={{ child, position, zones: [...others, ...chosen] }}
              focus={focus}
              subject={String(entered)}
              onPick={(place) => change(formatPlace(place))}
            />
          </View>
        </Card>
      </FieldFrame>
      {position && (
        <Button
          label="Use last position"
          icon="location"
          variant="secondary"
          size="small"
          className="self-start"
          onPress={() => enter(formatPlace(position))}
        />
      )}
    </View>
  );
}
