import { isEmptyFamily } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { currentFamily } from '@/api';
import { InvitationSource } from '@/components/caregivers/InvitationSource';
import { JoinForm } from '@/components/caregivers/JoinForm';
import { holdInvitation } from '@/components/caregivers/ResumeInvitation';
import { Button, EmptyState, Screen } from '@/components/common';
import { useParams } from '@/navigation/params';
import { useSession } from '@/stores/session';
import { Intro } from './Intro';

function SignInFirst({ code, children }: { code: string; children: ReactNode }) {
  const navigation = useNavigation();
  useEffect(() => holdInvitation(code), [code]);
  return (
    <Screen title="Join a family" hideStatus>
      <Intro
        title="You’re invited"
        text="Each adult has their own account. Your code will be waiting once you’re in."
      />
      <Button label="Create account" onPress={() => navigation.navigate('CreateAccount')} />
      <Button
        label="Sign in"
        variant="secondary"
        onPress={() => navigation.navigate('Welcome', undefined, { pop: true })}
      />
      {children}
    </Screen>
  );
}

function LeaveFirst({ familyName }: { familyName: string }) {
  const navigation = useNavigation();
  return (
    <Screen title="Join a family">
      <EmptyState
        icon="people"
        tone="info"
        title={`You’re already in ${familyName}`}
        text="An account belongs to one family. To join another, first leave or delete this one in Settings."
        action={{
          label: 'Go to Settings',
          onPress: () => navigation.navigate('Settings', undefined, { pop: true }),
        }}
      />
    </Screen>
  );
}

export function JoinScreen() {
  const params = useParams<'Join'>();
  const code = String(params?.code ?? '');
  const signedOut = useSession(({ stage }) => stage === 'signedOut');
  // As on opening, or the family that was just joined would turn the person away.
  const [view] = useState(currentFamily);
  const source = <InvitationSource code={code} server={params?.server} />;

  if (signedOut) return <SignInFirst code={code}>{source}</SignInFirst>;
  if (view && !isEmptyFamily(view)) return <LeaveFirst familyName={view.family.name} />;
  return (
    <JoinForm key={code} code={code}>
      <Intro
        title="Join your family"
        text={
          code
            ? 'Your code is filled in. Just add your name.'
            : 'Any caregiver can make you a code in their Settings.'
        }
      />
      {source}
    </JoinForm>
  );
}
