import { Avatar, ListCard, ListRow, Pill, Section } from '@/components/common';
import { useFamily } from '@/hooks/data';

export function CaregiversSection() {
  const myId = useFamily((family) => family.me.id);
  const caregivers = useFamily((family) =>
    [...family.caregivers].sort((a, b) => a.joinedAt.localeCompare(b.joinedAt)),
  );

  return (
    <Section title="Caregivers">
      <ListCard>
        {caregivers.map(({ id, displayName, role }) => (
          <ListRow
            key={id}
            title={displayName}
            subtitle={role === 'owner' ? 'Owner' : 'Caregiver'}
            leading={<Avatar name={displayName} />}
            trailing={id === myId ? <Pill label="You" tone="info" /> : undefined}
          />
        ))}
      </ListCard>
    </Section>
  );
}
