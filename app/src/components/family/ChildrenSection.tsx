import type { Child } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { Avatar, Button, IconCircle, ListCard, ListRow, Section } from '@/components/common';
import { PendingMark } from '@/components/sync/PendingMark';
import { useApiCall } from '@/hooks/useApi';
import { useFamily } from '@/hooks/useFamily';
import { useUnlessLocked } from '@/hooks/useLockable';
import { confirmed } from '@/stores/sheetStore';

function PairingButton({
  id,
  name,
  pairedDeviceId,
}: Pick<Child, 'id' | 'name' | 'pairedDeviceId'>) {
  const navigation = useNavigation();
  const { run, busy } = useApiCall('unpairChild');
  const pair = useUnlessLocked(() => navigation.navigate('PairChild', { childId: id }));

  const unpair = () =>
    confirmed(
      {
        title: `Unpair ${name}’s device?`,
        message: `The child app is signed out, so ${name} cannot tick tasks or send an SOS from it. Tasks and points are kept.`,
        confirmLabel: 'Unpair',
        danger: true,
      },
      () => run({ id }),
      `${name}’s device was signed out`,
    );

  const label = pairedDeviceId ? 'Unpair' : 'Pair';
  return (
    <Button
      label={label}
      aria-label={`${label} ${name}`}
      variant="secondary"
      tone={pairedDeviceId ? 'neutral' : 'brand'}
      size="small"
      loading={busy}
      onPress={pairedDeviceId ? unpair : pair}
    />
  );
}

export function ChildrenSection() {
  const navigation = useNavigation();
  const children = useFamily((family) =>
    [...family.children].sort((a, b) => a.createdAt.localeCompare(b.createdAt)),
  );

  return (
    <Section title="Children">
      <ListCard>
        {children.map(({ id, name, color, pairedDeviceId }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={pairedDeviceId ? 'Device paired' : 'No device yet'}
            leading={<Avatar name={name} color={color} />}
            trailing={<PendingMark id={id} />}
            aria-label={`Edit ${name}`}
            onPress={() => navigation.navigate('ChildEditor', { childId: id })}
            action={<PairingButton id={id} name={name} pairedDeviceId={pairedDeviceId} />}
          />
        ))}
        <ListRow
          title="Add child"
          titleTone="brand"
          leading={<IconCircle icon="add" tone="brand" />}
          edits
          onPress={() => navigation.navigate('ChildEditor')}
        />
      </ListCard>
    </Section>
  );
}
