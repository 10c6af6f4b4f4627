import { type Child, type ChildInput, childInput, patchBetween } from '@chores/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Avatar, IconCircle, ListCard, ListRow } from '@/components/common';
import { Editor } from '@/components/editor/Editor';
import { ChildGone } from '@/components/editor/Gone';
import { DeleteByNameSheet } from '@/components/family/DeleteByNameSheet';
import { useFormValues, useSchemaForm } from '@/components/form/Form';
import { CHILD_COLORS } from '@/constants/tokens';
import { useApiCall } from '@/hooks/useApi';
import { useFormDirty, useLeaveGuard } from '@/hooks/useEditing';
import { useChild, useFamily } from '@/hooks/useFamily';
import { currentFamily, edit } from '@/stores/family';
import { useParams } from '@/stores/navigation';
import { toast } from '@/stores/toastStore';

/** What can be done about a child besides editing their profile. */
function ChildActions({ child, onDeleted }: { child: Child; onDeleted: () => void }) {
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

function unusedColor(): string {
  const taken = currentFamily()?.children.map(({ color }) => color) ?? [];
  return (CHILD_COLORS.find(({ value }) => !taken.includes(value)) ?? CHILD_COLORS[0]).value;
}

function ChildForm({ child }: { child?: Child }) {
  const navigation = useNavigation();
  // Held as opened, so that only what was changed here is sent.
  const [opened] = useState(child);
  const [defaultValues] = useState(() => ({
    name: child?.name ?? '',
    birthYear: child?.birthYear ?? null,
    color: child?.color ?? unusedColor(),
  }));

  async function save(input: ChildInput) {
    if (opened) {
      const body = patchBetween(opened, input);
      if (body) await edit('updateChild', { id: opened.id, body });
      leave();
    } else {
      const childId = await edit('createChild', { body: input });
      leave(() => navigation.dispatch(StackActions.replace('PairChild', { childId })));
    }
  }

  const form = useSchemaForm({ schema: childInput, defaultValues, onSubmit: save });
  const leave = useLeaveGuard(useFormDirty(form));
  const { name, color } = useFormValues(form);

  return (
    <Editor title={opened ? 'Edit child' : 'Add child'} form={form}>
      <View className="items-center">
        {name.trim() ? (
          <Avatar name={name.trim()} color={color} size={88} />
        ) : (
          <IconCircle icon="happy-outline" color={color} size={88} />
        )}
      </View>
      <form.AppField name="name">
        {(field) => <field.TextField label="Name" autoCapitalize="words" />}
      </form.AppField>
      <form.AppField name="birthYear">
        {(field) => <field.NumberField label="Birth year" placeholder="Such as 2018" />}
      </form.AppField>
      <form.AppField name="color">{(field) => <field.ColorField label="Colour" />}</form.AppField>
      {child && <ChildActions child={child} onDeleted={leave} />}
    </Editor>
  );
}

export function ChildEditorScreen() {
  const childId = useParams<'ChildEditor'>()?.childId;
  const child = useChild(childId);
  if (childId && !child) return <ChildGone title="Edit child" />;
  return <ChildForm key={childId} child={child} />;
}
