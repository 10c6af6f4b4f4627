import { Avatar, Chip, ChipRow } from '@/components/common';
import { selectChild, useFamily, useSelectedChild } from '@/hooks/data';

/** Chooses the child that every tab shows. With one child there is nothing to choose. */
export function ChildSwitcher() {
  const children = useFamily((family) =>
    family.children.map(({ id, name, color }) => ({ id, name, color })),
  );
  const selected = useSelectedChild();
  if (children.length < 2) return null;
  return (
    <ChipRow label="Child" scroll>
      {children.map(({ id, name, color }) => (
        <Chip
          key={id}
          label={name}
          color={color}
          leading={<Avatar name={name} color={color} size={28} />}
          selected={id === selected?.id}
          onPress={() => selectChild(id)}
        />
      ))}
    </ChipRow>
  );
}
