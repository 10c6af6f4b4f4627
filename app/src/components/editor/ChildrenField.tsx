import { useEffect } from 'react';
import { Avatar, Chip, ChipRow } from '@/components/common';
import { toggled } from '@/components/form/ChoiceField';
import { FieldFrame } from '@/components/form/FieldFrame';
import { useFamily } from '@/hooks/useFamily';
import { useField } from '@/hooks/useField';

/** Some of the family's children, or all of them in one tap. */
export function ChildrenField() {
  const children = useFamily((family) => family.children);
  const { value: chosen, error, change, frameRef } = useField<string[]>();
  const everyone = children.map(({ id }) => id);
  const allChosen = everyone.every((id) => chosen.includes(id));
  // A deleted child has no chip, so nobody could take them off the form.
  useEffect(() => {
    const present = chosen.filter((id) => children.some((child) => child.id === id));
    if (present.length < chosen.length) change(present);
  }, [chosen, children, change]);
  return (
    <FieldFrame ref={frameRef} label="Children" error={error}>
      <ChipRow label="Children" role="group">
        {children.map(({ id, name, color }) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            color={color}
            leading={<Avatar name={name} color={color} size={28} />}
            selected={chosen.includes(id)}
            onPress={() => change(toggled(chosen, id))}
          />
        ))}
        {children.length > 1 && (
          <Chip
            role="checkbox"
            label="Everyone"
            selected={allChosen}
            onPress={() => change(allChosen ? [] : everyone)}
          />
        )}
      </ChipRow>
    </FieldFrame>
  );
}
