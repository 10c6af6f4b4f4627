import { Card, IconCircle, SwitchRow, type IconName } from '@/components/common';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useField } from './useField';

export function SwitchField({ label, hint, icon }: FieldProps & { icon?: IconName }) {
  const { value, error, change, frameRef } = useField<boolean>();
  return (
    <FieldFrame ref={frameRef} error={error}>
      <Card padded={false}>
        <SwitchRow
          title={label}
          subtitle={hint}
          leading={icon && <IconCircle icon={icon} size={36} />}
          value={value}
          onChange={(on) => change(on)}
        />
      </Card>
    </FieldFrame>
  );
}
