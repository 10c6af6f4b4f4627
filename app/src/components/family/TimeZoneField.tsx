import { MINUTE_MS, plusMs } from '@chores/core';
import { useState } from 'react';
import { View } from 'react-native';
import { messageOf } from '@/api/errors';
import {
  EmptyState,
  ErrorState,
  Icon,
  ListRow,
  Sheet,
  SkeletonList,
  Text,
  Touchable,
} from '@/components/common';
import { FieldFrame } from '@/components/form/FieldFrame';
import { Input, Outline } from '@/components/form/Input';
import { useApiQuery } from '@/hooks/useApi';
import { useField } from '@/hooks/useField';
import { useNow } from '@/hooks/useTime';
import { formatTime } from '@/utils/dates';
import { findZones, zoneCity } from '@/utils/timeZones';

const MOST_SHOWN = 30;

interface ChoiceProps {
  selected: string;
  onChoose: (timeZone: string) => void;
}

function Matches({ search, selected, onChoose }: ChoiceProps & { search: string }) {
  const now = useNow('minute');
  const { data, error, refetch } = useApiQuery('listTimeZones', {});
  if (!data) {
    return error ? (
      <ErrorState compact text={messageOf(error)} onRetry={() => void refetch()} />
    ) : (
      <SkeletonList />
    );
  }
  const zones = findZones(data.items, search, now).slice(0, MOST_SHOWN);
  if (zones.length === 0) {
    return (
      <EmptyState compact icon="globe" title="No match" text="Try your country or its capital." />
    );
  }
  return (
    <View className="-mx-4">
      {zones.map(({ name, country, minutes }) => (
        <ListRow
          key={name}
          title={zoneCity(name)}
          subtitle={country}
          trailing={
            <>
              {name === selected && <Icon name="checkmark" tone="brand" label="Selected" />}
              <Text variant="caption">
                {formatTime(plusMs(now, minutes * MINUTE_MS).slice(11, 16))}
              </Text>
            </>
          }
          onPress={() => onChoose(name)}
        />
      ))}
    </View>
  );
}

function TimeZoneSheet({ onClose, ...choice }: ChoiceProps & { onClose: () => void }) {
  const [search, setSearch] = useState('');
  return (
    <Sheet title="Time zone" onClose={onClose}>
      <Input
        label="Search for a city or country"
        placeholder="City or country"
        icon="search"
        autoCorrect={false}
        value={search}
        onChangeText={setSearch}
      />
      {/* As tall as the screen whatever is found, so that the box stays still while typing. */}
      <View className="min-h-screen">
        <Matches search={search} {...choice} />
      </View>
    </Sheet>
  );
}

const HINT = 'A day’s chores end at midnight here, wherever each of you is.';

export function TimeZoneField({ locked = false }: { locked?: boolean }) {
  const { value, error, change, frameRef } = useField<string>();
  const [choosing, setChoosing] = useState(false);
  const hint = locked ? `${HINT} Only the owner can change it.` : HINT;

  return (
    <FieldFrame ref={frameRef} label="Time zone" hint={hint} error={error}>
      <Outline invalid={error !== undefined}>
        <Touchable
          aria-label={`Time zone: ${zoneCity(value)}`}
          disabled={locked}
          onPress={() => setChoosing(true)}
          className="min-h-[50px] flex-1 flex-row items-center gap-3 px-3"
        >
          <Icon name="globe-outline" size={20} tone="muted" />
          <Text className="flex-1">{zoneCity(value)}</Text>
          <Icon name={locked ? 'lock-closed' : 'chevron-forward'} size={18} tone="muted" />
        </Touchable>
      </Outline>
      {choosing && (
        <TimeZoneSheet
          selected={value}
          onChoose={(timeZone) => {
            change(timeZone);
            setChoosing(false);
          }}
          onClose={() => setChoosing(false)}
        />
      )}
    </FieldFrame>
  );
}
