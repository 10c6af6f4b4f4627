import { useNavigation } from '@react-navigation/native';
import { Avatar, Button, IconCircle, ListCard, ListRow, Section } from '@/components/common';
import { PendingMark } from '@/components/sync/PendingMark';
import { useFamily } from '@/hooks/data';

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
            action={
              <Button
                label="Pair"
                aria-label={`Pair ${name}`}
                variant="secondary"
                size="small"
                onPress={() => navigation.navigate('PairChild', { childId: id })}
              />
            }
          />
        ))}
        <ListRow
          title="Add child"
          titleTone="brand"
          leading={<IconCircle icon="add" tone="brand" />}
          chevron
          onPress={() => navigation.navigate('ChildEditor')}
        />
      </ListCard>
    </Section>
  );
}
