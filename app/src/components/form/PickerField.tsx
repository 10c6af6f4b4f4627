import { useState } from 'react';
import { IconButton } from '@/components/common';
import { useField } from '@/hooks/useField';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Outline } from './Input';
import { Picker, type PickerProps } from './Picker';

interface PickerFieldProps extends FieldProps, Pick<PickerProps, 'placeholder' | 'min' | 'max'> {
  clearable?: boolean;
}

function PickerField({ hint, clearable, ...props }: PickerFieldProps & Pick<PickerProps, 'mode'>) {
  const { value, error, change, frameRef } = useField<string | null>();
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame ref={frameRef} label={props.label} hint={hint} error={error}>
      <Outline focused={focused} invalid={error !== undefined}>
        <Picker
          value={value}
          onChange={(next) => change(next)}
          onFocusChange={setFocused}
          {...props}
        />
        {clearable && value ? (
          <IconButton
            icon="close-circle"
            label={`Clear ${props.label}`}
            onPress={() => change(null)}
          />
        ) : null}
      </Outline>
    </FieldFrame>
  );
}

/** `YYYY-MM-DD`, or null. */
export function DateField(props: PickerFieldProps) {
  return <PickerField mode="date" {...props} />;
}

/** `HH:mm`, or null. */
export function TimeField(props: PickerFieldProps) {
  return <PickerField mode="time" {...props} />;
}
