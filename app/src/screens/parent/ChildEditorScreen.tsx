import { childInput, patchBetween, type Child, type ChildInput } from '@chores/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { currentFamily, edit } from '@/api';
import { useChild } from '@/components/chores/useChild';
import { Avatar, IconCircle } from '@/components/common';
import { Editor } from '@/components/editor/Editor';
import { ChildActions } from '@/components/family/ChildActions';
import { useFormDirty, useFormValues, useLeaveGuard, useSchemaForm } from '@/components/form';
import { CHILD_COLORS } from '@/constants/tokens';
import { useParams } from '@/navigation/params';
import { ChildGone } from './ChildGone';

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
