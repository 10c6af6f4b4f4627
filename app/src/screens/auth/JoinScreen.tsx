import { isEmptyFamily, joinInput, quoted } from '@chores/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { type ReactNode, useEffect, useState } from 'react';
import { hasCode } from '@/api/errors';
import { serverAddress } from '@/api/serverAddress';
import { YourNameField } from '@/components/account/AccountFields';
import { Intro } from '@/components/account/Intro';
import { holdInvitation } from '@/components/caregivers/ResumeInvitation';
import { Banner, Button, EmptyState, Screen } from '@/components/common';
import { useSchemaForm } from '@/components/form/Form';
import { showFieldErrors } from '@/hooks/useField';
import { currentFamily } from '@/stores/family';
import { useParams } from '@/stores/navigation';
import { canChooseServer, session, useSession } from '@/stores/session';
import { showError, toast } from '@/stores/toastStore';

/** A family's own server cannot be registered with the phone app, so its page hands over by this. */
const appLink = (server: string, code: string): string =>
  `${String(Constants.expoConfig?.scheme)}://join?code=${encodeURIComponent(code)}&server=${encodeURIComponent(server)}`;

/** In a browser, offers the phone app. On a phone, says when the link is from another server. */
function InvitationSource({ code, server }: { code: string; server?: string }) {
  const address = useSession((state) => state.serverAddress);
  const signedOut = useSession(({ stage }) => stage === 'signedOut');

  if (!canChooseServer) {
    return code ? (
      <Button
        label="Open in the phone app"
        icon="phone-portrait-outline"
        variant="ghost"
        size="small"
        onPress={() => void openURL(appLink(address, code)).catch(showError)}
      />
    ) : null;
  }

  const source = serverAddress.safeParse(server).data;
  if (!source || source === address) return null;
  // Never switched unasked: the next thing that the person types is their password.
  const action = {
    label: 'Use that server',
    onPress: () => void session.setServerAddress(source).catch(showError),
  };
  return (
    <Banner
      tone="points"
      title={`This invitation is from ${source}`}
      text={
        signedOut
          ? 'Switch to it only if you know who sent the link.'
          : `You are signed in to ${address}. Sign out, then open the link again.`
      }
      action={signedOut ? action : undefined}
    />
  );
}

const EXPIRED = 'Code expired. Check it for a typing slip, or ask for a new one.';

function JoinForm({ code, children }: { code: string; children: ReactNode }) {
  const navigation = useNavigation();
  const [before] = useState(currentFamily);
  const form = useSchemaForm({
    schema: joinInput,
    defaultValues: { code, displayName: before?.me.displayName ?? '' },
    onSubmit: async (input) => {
      try {
        // An earlier try may have worked, though its answer never came.
        if (currentFamily()?.family.id === before?.family.id) await session.joinFamily(input);
      } catch (error) {
        if (!hasCode(error, 'code_expired')) throw error;
        showFieldErrors(form, { code: EXPIRED });
        return;
      }
      toast({ message: `You joined ${currentFamily()?.family.name ?? 'the family'}` });
      // From one family to another the stage stays the same, so nothing else closes this screen.
      if (before) navigation.dispatch(StackActions.popToTop());
    },
  });

  return (
    <Screen
      title="Join a family"
      hideStatus
      footer={
        <form.AppForm>
          <form.SubmitButton label="Join family" />
        </form.AppForm>
      }
    >
      {children}
      {before && (
        <Banner
          tone="points"
          text={`Joining deletes ${quoted(before.family.name)}, which has only you in it.`}
        />
      )}
      <form.AppField name="code">
        {(field) => (
          <field.TextField
            label="Code"
            kind="code"
            icon="key-outline"
            hint="Six letters and digits."
            inputMode="text"
            autoCapitalize="characters"
          />
        )}
      </form.AppField>
      <form.AppField name="displayName">{() => <YourNameField />}</form.AppField>
    </Screen>
  );
}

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
