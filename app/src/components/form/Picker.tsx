import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { Button, Icon, Sheet, Text, Touchable } from '@/components/common';
import { useColors } from '@/hooks/useColors';
import { formatDay, formatTime, fromPlainTime, toPlainDate, toPlainTime } from '@/utils/dates';

export interface PickerProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`. */
  value: string | null;
  onChange: (value: string | null) => void;
  onFocusChange: (focused: boolean) => void;
  placeholder?: string;
  min?: string;
  max?: string;
}

const MODES = {
  date: { read: parseISO, write: toPlainDate, show: formatDay },
  time: { read: fromPlainTime, write: toPlainTime, show: formatTime },
};

/** The phone's own picker: Android's dialog, or the iPhone's calendar or wheels in a sheet. */
export function Picker({ mode, label, value, onChange, placeholder, min, max }: PickerProps) {
  const { brand } = useColors();
  const [draft, setDraft] = useState<Date | null>(null);
  const { read, write, show } = MODES[mode];
  const limits = {
    minimumDate: min ? read(min) : undefined,
    maximumDate: max ? read(max) : undefined,
  };
  const text = value ? show(value) : (placeholder ?? `Choose a ${mode}`);

  const open = () => {
    Keyboard.dismiss();
    const start = read(value || write(new Date()));
    if (Platform.OS === 'ios') return setDraft(start);
    DateTimePickerAndroid.open({
      mode,
      value: start,
      is24Hour: getCalendars()[0].uses24hourClock ?? undefined,
      onValueChange: (_event, picked) => onChange(write(picked)),
      ...limits,
    });
  };
  const done = (picked: Date) => {
    onChange(write(picked));
    setDraft(null);
  };

  return (
    <>
      <Touchable
        aria-label={`${label}, ${text}`}
        onPress={open}
        className="min-h-[50px] flex-1 flex-row items-center gap-3 px-3"
      >
        <Icon name={mode === 'date' ? 'calendar' : 'time'} size={20} tone="brand" />
        <Text tone={value ? 'ink' : 'muted'} className="flex-1">
          {text}
        </Text>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </Touchable>
      {draft && (
        <Sheet
          title={label}
          onClose={() => setDraft(null)}
          footer={<Button label="Done" onPress={() => done(draft)} />}
        >
          <View className="items-center">
            <DateTimePicker
              testID="picker"
              mode={mode}
              display={mode === 'date' ? 'inline' : 'spinner'}
              accentColor={brand.text}
              value={draft}
              onValueChange={(_event, picked) => setDraft(picked)}
              {...limits}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}
