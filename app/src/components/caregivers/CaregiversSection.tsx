import { type Caregiver, type Invitation, memberName, pays } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { Avatar, Button, IconCircle, ListCard, ListRow, Pill, Section } from '@/components/common';
import { PendingMark } from '@/components/sync/PendingMark';
import { useApiCall, useApiQuery } from '@/hooks/useApi';
import { useFamily } from '@/hooks/useFamily';
import { useUnlessLocked } from '@/hooks/useLockable';
import { usePayerWarning } from '@/hooks/usePlan';
import { useCountdown, useNow } from '@/hooks/useTime';
import { choose, confirmed } from '@/stores/sheetStore';
import { announced } from '@/stores/toastStore';
import { timeAgo } from '@/utils/dates';
import { dotted } from '@/utils/text';

/** What the viewer can do about one caregiver. Returns the function that offers it. */
function useCaregiverMenu({ id, displayName: name }: Caregiver) {
  const navigation = useNavigation();
  const me = useFamily((family) => ({ id: family.me.id, role: family.me.role }));
  const handing = useApiCall('handOverOwnership');
  const removing = useApiCall('removeCaregiver');
  const warning = usePayerWarning(id);

  const handOver = () =>
    confirmed(
      {
        title: `Make ${name} the owner?`,
        message: `Only the owner removes caregivers, deletes children and subscribes. You stay a caregiver, and only ${name} can hand it back.`,
        confirmLabel: 'Make owner',
      },
      () => handing.run({ id }),
      `${name} is now the owner`,
    );

  const remove = () =>
    confirmed(
      {
        title: `Remove ${name}?`,
        message: `${warning}${name} loses access at once, and their name stays in the history. Any codes and care apps that they set up stop working.`,
        confirmLabel: 'Remove',
        danger: true,
      },
      () => removing.run({ id }),
      `${name} was removed`,
    );

  const seeActivity = () => navigation.navigate('Activity', { caregiverId: id });
  const rename = useUnlessLocked(() => navigation.navigate('YourName'));
  const forSelf = [{ value: rename, label: 'Change your name', icon: 'pencil' }] as const;
  const forOwner = [
    { value: handOver, label: 'Make owner', icon: 'ribbon' },
    { value: remove, label: 'Remove from family', icon: 'person-remove', danger: true },
  ] as const;
  const more = id === me.id ? forSelf : me.role === 'owner' ? forOwner : [];

  return async () => {
    const action = await choose<() => unknown>({
      title: name,
      options: [{ value: seeActivity, label: 'See activity', icon: 'time' }, ...more],
    });
    await action?.();
  };
}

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
      subtitle={dotted(
        standing,
        pays(caregiver) && 'subscriber',
        active && !isMe && `active ${active}`,
      )}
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
          edits
          onPress={() => navigation.navigate('Invite')}
        />
      </ListCard>
    </Section>
  );
}

function InvitationRow({ id, code, createdBy, expiresAt }: Invitation) {
  const navigation = useNavigation();
  const maker = useFamily((family) => memberName(family, createdBy));
  const { text } = useCountdown(expiresAt);
  const { run, busy } = useApiCall('cancelInvitation');
  const title = code ?? `From ${maker}`;
  const cancel = () => announced(() => run({ id }), 'Invitation cancelled');

  return (
    <ListRow
      title={title}
      subtitle={`${text} left`}
      leading={<IconCircle icon="mail-open" tone="info" />}
      onPress={code ? () => navigation.navigate('Invite', { invitationId: id }) : undefined}
      action={
        <Button
          label="Cancel"
          aria-label={`Cancel invitation ${title}`}
          variant="secondary"
          tone="neutral"
          size="small"
          loading={busy}
          onPress={cancel}
        />
      }
    />
  );
}

export function InvitationsSection() {
  const now = useNow('minute');
  const { data } = useApiQuery('listInvitations', {});
  const open = data?.items.filter(({ expiresAt }) => expiresAt > now) ?? [];
  if (open.length === 0) return null;

  return (
    <Section title="Open invitations" count={open.length} countTone="info">
      <ListCard>
        {open.map((invitation) => (
          <InvitationRow key={invitation.id} {...invitation} />
        ))}
      </ListCard>
    </Section>
  );
}
