import { type Invitation, memberName } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { Button, IconCircle, ListCard, ListRow, Section } from '@/components/common';
import { announced } from '@/components/editor/confirmed';
import { useApiCall, useApiQuery, useFamily, useNow } from '@/hooks/data';
import { useCountdown } from '@/hooks/useCountdown';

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
