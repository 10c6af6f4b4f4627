import type { Child } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { IconCircle, ListCard, ListRow, toast } from '@/components/common';
import { useApiCall, useFamily } from '@/hooks/data';
import { DeleteByNameSheet } from './DeleteByNameSheet';

/** What can be done about a child besides editing their profile. */
export function ChildActions({ child, onDeleted }: { child: Child; onDeleted: () => void }) {
  const { id, name, pairedDeviceId } = child;
  const navigation = useNavigation();
  const isOwner = useFamily(({ me }) => me.role === 'owner');
  const [asking, setAsking] = useState(false);
  const { run } = useApiCall('deleteChild');

  async function deleteChild() {
    await run({ id });
    toast({ message: `${name} was deleted` });
    onDeleted();
  }

  return (
    <>
      <ListCard>
        <ListRow
          title="Child app and care app"
          subtitle={pairedDeviceId ? 'A device is paired' : 'Nothing paired yet'}
          leading={<IconCircle icon="phone-portrait" tone="brand" />}
          onPress={() => navigation.navigate('PairChild', { childId: id })}
        />
        <ListRow
          title="See activity"
          leading={<IconCircle icon="time" tone="info" />}
          onPress={() => navigation.navigate('Activity', { childId: id })}
        />
        {isOwner && (
          <ListRow
            title="Delete child"
            titleTone="danger"
            leading={<IconCircle icon="trash" tone="danger" />}
            onPress={() => setAsking(true)}
          />
        )}
      </ListCard>
      {asking && (
        <DeleteByNameSheet
          name={name}
          loses={`${name}’s points, history, lessons, zones and locations are deleted, and their device is signed out. Shared tasks stay with the other children.`}
          onDelete={deleteChild}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
