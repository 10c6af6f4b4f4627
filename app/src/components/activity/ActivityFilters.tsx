import type { ActivityQuery } from '@chores/core';
import { Avatar, Chip, ChipRow } from '@/components/common';
import { useFamily } from '@/hooks/data';

export type ActivityFilter = Omit<ActivityQuery, 'cursor'>;

interface PeopleProps {
  label: string;
  everybody: string;
  people: { id: string; name: string; color?: string }[];
  selectedId: string | undefined;
  onSelect: (id: string | undefined) => void;
}

function People({ label, everybody, people, selectedId, onSelect }: PeopleProps) {
  if (people.length < 2 && !selectedId) return null;
  return (
    <ChipRow label={label} scroll>
      <Chip label={everybody} selected={!selectedId} onPress={() => onSelect(undefined)} />
      {people.map(({ id, name, color }) => (
        <Chip
          key={id}
          label={name}
          tone="info"
          color={color}
          leading={<Avatar name={name} color={color} size={28} />}
          selected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ChipRow>
  );
}

interface FiltersProps {
  filter: ActivityFilter;
  onChange: (change: ActivityFilter) => void;
}

export function ActivityFilters({ filter, onChange }: FiltersProps) {
  const adults = useFamily(({ caregivers, formerCaregivers }) => [
    ...caregivers.map(({ id, displayName }) => ({ id, name: displayName })),
    ...formerCaregivers.map(({ id, displayName }) => ({ id, name: `${displayName} (left)` })),
  ]);
  const children = useFamily((family) =>
    family.children.map(({ id, name, color }) => ({ id, name, color })),
  );
  return (
    <>
      <People
        label="Done by"
        everybody="Everyone"
        people={adults}
        selectedId={filter.caregiverId}
        onSelect={(caregiverId) => onChange({ caregiverId })}
      />
      <People
        label="About"
        everybody="All children"
        people={children}
        selectedId={filter.childId}
        onSelect={(childId) => onChange({ childId })}
      />
    </>
  );
}
