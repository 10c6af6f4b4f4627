import type { Child } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { isLoopback } from '@/api/serverAddress';
import { CareAppSetup } from '@/components/careApp/CareAppSetup';
import {
  Avatar,
  Banner,
  Button,
  Card,
  CodeDisplay,
  copyText,
  IconButton,
  IconCircle,
  ListCard,
  ListRow,
  Pill,
  Screen,
  Section,
  Spinner,
  Text,
} from '@/components/common';
import { ChildGone } from '@/components/editor/Gone';
import { useApiCall } from '@/hooks/useApi';
import { useChild, useLocked, usePublicAddress } from '@/hooks/useFamily';
import { useConnection, useQueuedEdits } from '@/hooks/useSync';
import { useCountdown } from '@/hooks/useTime';
import { useParams } from '@/stores/navigation';

interface ChildCode {
  code: string;
  expiresAt: string;
  /** The device that the child had when the code was made. Any other has used the code. */
  replaces: string | null;
}

/** A child with no device gets a code as soon as the server can give one. Others have to ask. */
function useChildCode({ id, pairedDeviceId }: Child) {
  const { attempt, busy, error } = useApiCall('createPairingCode');
  const [issued, setIssued] = useState<ChildCode | null>(null);
  const offline = useConnection() === 'offline';
  const locked = useLocked();
  const unsent = useQueuedEdits().some(
    ({ name, subjects }) => name === 'createChild' && subjects.includes(id),
  );

  const request = () =>
    attempt({ body: { kind: 'child', childId: id } }).then((answer) => {
      if (answer) setIssued({ ...answer, replaces: pairedDeviceId });
    });

  const due = !issued && !pairedDeviceId && !unsent && !offline && !locked;
  const requestFirst = useEffectEvent(request);
  useEffect(() => {
    if (due) void requestFirst();
  }, [due]);

  const paired = pairedDeviceId !== null && pairedDeviceId !== issued?.replaces;
  return { issued, paired, offline, locked, unsent, busy, error, request };
}

function PairChildSteps({ name }: { name: string }) {
  const server = usePublicAddress();
  const address = `${server}/child`;

  return (
    <Section title={`On ${name}’s device`}>
      <ListCard>
        <ListRow
          title="Open the child app"
          subtitle={isLoopback(server) ? `${address}\nWorks only on this computer` : address}
          leading={<IconCircle icon="phone-portrait-outline" tone="info" />}
          action={
            <IconButton
              icon="copy-outline"
              tone="brand"
              label="Copy the child app’s address"
              onPress={() => copyText(address, 'Address copied')}
            />
          }
        />
        <ListRow
          title="Enter the code"
          subtitle="It works once. No account is needed."
          leading={<IconCircle icon="keypad-outline" tone="info" />}
        />
      </ListCard>
    </Section>
  );
}

function LiveCode({ code, expiresAt, replaces }: ChildCode) {
  const { expired, text } = useCountdown(expiresAt);
  return (
    <>
      <View aria-live="polite">
        {expired ? (
          <Pill label="Expired" tone="danger" icon="close-circle" />
        ) : (
          <Pill label="Waiting" tone="points" icon="time" />
        )}
      </View>
      <CodeDisplay code={code} expired={expired} />
      <Text variant="caption" center>
        {expired ? 'Tap New code to try again.' : `Expires in ${text}`}
      </Text>
      {replaces ? (
        <Text variant="caption" center>
          Using a new code signs out the old device.
        </Text>
      ) : null}
    </>
  );
}

function CodeStatus({ name, pairing }: { name: string; pairing: ReturnType<typeof useChildCode> }) {
  if (pairing.paired) {
    return (
      <>
        <View aria-live="polite">
          <Pill label="Paired" icon="checkmark-circle" />
        </View>
        <Text center>
          {name} can now tick off chores. To move to another device, make a new code.
        </Text>
      </>
    );
  }
  if (pairing.locked) return <Text center>Pairing needs a subscription.</Text>;
  if (pairing.issued) return <LiveCode {...pairing.issued} />;
  if (pairing.offline) {
    return (
      <Text center>
        Pairing needs a connection. {name} is saved, and the code will appear when you’re back
        online.
      </Text>
    );
  }
  return pairing.error ? null : <Spinner label="Getting a code" />;
}

function Pairing({ child }: { child: Child }) {
  const navigation = useNavigation();
  const pairing = useChildCode(child);
  const { paired, locked, unsent, busy, error, request } = pairing;

  return (
    <Screen
      title="Pair child"
      footer={
        <View className="flex-row gap-3">
          <Button
            label="New code"
            variant="secondary"
            className="flex-1"
            loading={busy}
            edits
            disabled={unsent && !locked}
            onPress={request}
          />
          <Button
            label={paired ? 'Done' : 'Skip'}
            variant={paired ? 'primary' : 'secondary'}
            className="flex-1"
            onPress={() => navigation.goBack()}
          />
        </View>
      }
    >
      <Card>
        <View className="items-center gap-3 py-2">
          <Avatar name={child.name} color={child.color} size={64} />
          <Text variant="heading" center>
            {child.name}
          </Text>
          <CodeStatus name={child.name} pairing={pairing} />
        </View>
      </Card>
      {error ? <Banner tone="danger" text={error} /> : null}
      {!paired && !locked && <PairChildSteps name={child.name} />}
      <Section title="Location, if you want it">
        <Text variant="caption">
          The child app collects no location. For the map and zones, add a care app now or later.
        </Text>
        <CareAppSetup child={child} />
      </Section>
    </Screen>
  );
}

export function PairChildScreen() {
  const { childId } = useParams<'PairChild'>();
  const child = useChild(childId);
  return child ? <Pairing key={childId} child={child} /> : <ChildGone title="Pair child" />;
}
