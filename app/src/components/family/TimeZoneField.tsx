import { useState } from 'react';
import { Icon, Text, Touchable } from '@/components/common';
import { FieldFrame, Outline, useField } from '@/components/form';
import { zoneCity } from '@/utils/timeZones';
import { TimeZoneSheet } from './TimeZoneSheet';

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
