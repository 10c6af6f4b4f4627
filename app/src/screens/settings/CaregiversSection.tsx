import type { Caregiver } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { useCaregiverMenu } from '@/components/caregivers/useCaregiverMenu';
import { Avatar, IconCircle, ListCard, ListRow, Pill, Section } from '@/components/common';
import { useUnlessLocked } from '@/components/subscription/UnlockProvider';
import { PendingMark } from '@/components/sync/PendingMark';
import { useApiQuery, useFamily, useNow } from '@/hooks/data';
import { timeAgo } from '@/utils/dates';

function CaregiverRow({ caregiver, activeAt }: { caregiver: Caregiver; activeAt?: string }) {
  const { id, displayName, role } = caregiver;
  const isMe = useFamily(({ me }) => me.id === id);
  const now = Date.parse(useNow('minute'));
  const openMenu = useCaregiverMenu(caregiver);
  const standing = role === 'owner' ? 'Owner' : 'Caregiver';
  const active = activeAt && timeAgo(activeAt, now);

  return (
    <ListRow
      title={displayName}
      subtitle={active && !isMe ? `${standing} · active ${active}` : standing}
      leading={<Avatar name={displayName} />}
      trailing={
        isMe && (
          <>
            <PendingMark id={id} />
            <Pill label="You" tone="info" />
          </>
        )
      }
      chevron
      onPress={openMenu}
    />
  );
}

export function CaregiversSection() {
  const navigation = useNavigation();
  const caregivers = useFamily((family) =>
    [...family.caregivers].sort((a, b) => a.joinedAt.localeCompare(b.joinedAt)),
  );
  const { data } = useApiQuery('listCaregivers', {});
  const invite = useUnlessLocked(() => navigation.navigate('Invite'));

  return (
    <Section title="Caregivers">
      <ListCard>
        {caregivers.map((caregiver) => (
          <CaregiverRow
            key={caregiver.id}
            caregiver={caregiver}
            activeAt={data?.items.find(({ id }) => id === caregiver.id)?.lastActiveAt}
          />
        ))}
        <ListRow
          title="Invite caregiver"
          titleTone="brand"
          leading={<IconCircle icon="person-add" tone="brand" />}
          onPress={invite}
        />
      </ListCard>
    </Section>
  );
}
