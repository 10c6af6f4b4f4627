import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { messageOf } from '@/api/errors';
import { InvitationCard } from '@/components/caregivers/InvitationCard';
import { Button, EmptyState, ErrorState, Screen, Skeleton } from '@/components/common';
import { useApiCall, useApiQuery } from '@/hooks/useApi';
import { useFamily } from '@/hooks/useFamily';
import { useParams } from '@/stores/navigation';

const Loading = () => <Skeleton className="h-72 rounded-2xl" />;

function NewInvitation({ onMade }: { onMade: (id: string) => void }) {
  const { attempt, error } = useApiCall('createPairingCode');
  const make = () =>
    void attempt({ body: { kind: 'caregiver' } }).then((made) => made && onMade(made.id));
  const makeFirst = useEffectEvent(make);
  useEffect(() => makeFirst(), []);
  return error ? <ErrorState title="No code yet" text={error} onRetry={make} /> : <Loading />;
}

/** Every live code opens the family, so a visit shows one's own before it makes another. */
function OwnInvitation({ onFound }: { onFound: (id: string) => void }) {
  const { data, error, isFetchedAfterMount, refetch } = useApiQuery('listInvitations', {});
  const id = isFetchedAfterMount && !error && data?.items.find(({ code }) => code)?.id;
  const show = useEffectEvent(onFound);
  useEffect(() => {
    if (id) show(id);
  }, [id]);
  if (error) {
    return (
      <ErrorState title="No code yet" text={messageOf(error)} onRetry={() => void refetch()} />
    );
  }
  return isFetchedAfterMount && !id ? <NewInvitation onMade={onFound} /> : <Loading />;
}

function MadeInvitation({ id, onAgain }: { id: string; onAgain: () => void }) {
  const navigation = useNavigation();
  const { data, error, isFetchedAfterMount, refetch } = useApiQuery('listInvitations', {});
  const caregivers = useFamily((family) => family.caregivers);
  const [atFirst] = useState(caregivers);
  const newcomer = caregivers.find((one) => !atFirst.some((other) => other.id === one.id));
  const open = data?.items.find((one) => one.id === id);

  if (open?.code) {
    return (
      <>
        <InvitationCard code={open.code} expiresAt={open.expiresAt} />
        <Button label="Invite somebody else" edits variant="secondary" onPress={onAgain} />
      </>
    );
  }
  if (error) return <ErrorState text={messageOf(error)} onRetry={() => void refetch()} />;
  if (!isFetchedAfterMount) return <Loading />;
  return newcomer ? (
    <EmptyState
      icon="people"
      title={`${newcomer.displayName} has joined`}
      text="You now look after the same family."
      action={{ label: 'Done', onPress: () => navigation.goBack() }}
      secondaryAction={{ label: 'Invite somebody else', onPress: onAgain }}
    />
  ) : (
    <EmptyState
      icon="time"
      tone="neutral"
      title="This invitation is closed"
      text="It was used or cancelled, or it has expired."
      action={{ label: 'New code', onPress: onAgain }}
    />
  );
}

export function InviteScreen() {
  const navigation = useNavigation();
  const id = useParams<'Invite'>()?.invitationId;
  // In the address, so that a reload shows the same code rather than making another.
  const show = (invitationId?: string) =>
    navigation.dispatch(CommonActions.setParams({ invitationId }));
  const [another, setAnother] = useState(false);
  const again = () => {
    setAnother(true);
    show();
  };
  const coming = another ? <NewInvitation onMade={show} /> : <OwnInvitation onFound={show} />;
  return (
    <Screen title="Invite caregiver">
      {id ? <MadeInvitation id={id} onAgain={again} /> : coming}
    </Screen>
  );
}
