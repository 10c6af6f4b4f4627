import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { IconCircle, ListCard, ListRow } from '@/components/common';
import { useApiCall } from '@/hooks/useApi';
import { useFamily } from '@/hooks/useFamily';
import { usePayerWarning } from '@/hooks/usePlan';
import { session } from '@/stores/session';
import { confirm } from '@/stores/sheetStore';
import { showError } from '@/stores/toastStore';
import { DeleteByNameSheet } from './DeleteByNameSheet';

function LeaveRow({ familyName, isOwner }: { familyName: string; isOwner: boolean }) {
  const id = useFamily(({ me }) => me.id);
  const { run } = useApiCall('removeCaregiver');
  const warning = usePayerWarning(id);

  async function leave() {
    const sure = await confirm({
      title: `Leave ${familyName}?`,
      message: `${warning}You lose access at once, SOS alarms included, and need a new code to come back. Care apps that you set up stop working. Your name stays in the history.`,
      confirmLabel: 'Leave',
      danger: true,
    });
    if (sure) await run({ id }).then(() => session.setNotice(`You left ${familyName}.`), showError);
  }

  return (
    <ListRow
      title="Leave family"
      titleTone={isOwner ? 'muted' : 'danger'}
      subtitle={isOwner ? 'First make another caregiver the owner' : undefined}
      leading={<IconCircle icon="exit" tone={isOwner ? 'neutral' : 'danger'} />}
      onPress={isOwner ? undefined : leave}
    />
  );
}

function DeleteRow({ id, name }: { id: string; name: string }) {
  const [asking, setAsking] = useState(false);
  const { run } = useApiCall('deleteFamily');
  return (
    <>
      <ListRow
        title="Delete family"
        titleTone="danger"
        leading={<IconCircle icon="trash" tone="danger" />}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <DeleteByNameSheet
          name={name}
          loses="Every child, task, point and location is deleted, for all caregivers. A store subscription has to be cancelled in the store."
          onDelete={() => run({ id }).then(() => session.setNotice(`${name} was deleted.`))}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

/** The ways out of this family. */
export function MembershipCard() {
  const navigation = useNavigation();
  const { id, name, isOwner, alone } = useFamily(({ family, me, caregivers }) => ({
    id: family.id,
    name: family.name,
    isOwner: me.role === 'owner',
    alone: caregivers.length === 1,
  }));
  return (
    <ListCard>
      <ListRow
        title="Join family with code"
        leading={<IconCircle icon="key" tone="info" />}
        onPress={() => navigation.navigate('Join')}
      />
      {!alone && <LeaveRow familyName={name} isOwner={isOwner} />}
      {isOwner && <DeleteRow id={id} name={name} />}
    </ListCard>
  );
}
