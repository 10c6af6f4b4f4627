import { familyInput } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { YourNameField } from '@/components/account/AccountFields';
import { Intro } from '@/components/account/Intro';
import { SignOutButton } from '@/components/account/SignOutButton';
import { Banner, Button, IconCircle, ListCard, ListRow } from '@/components/common';
import { Editor } from '@/components/editor/Editor';
import { TimeZoneField } from '@/components/family/TimeZoneField';
import { useSchemaForm } from '@/components/form/Form';
import { session, useSession } from '@/stores/session';
import { deviceTimeZone } from '@/utils/timeZones';

export function CreateFamilyScreen() {
  const navigation = useNavigation();
  const notice = useSession((state) => state.notice);
  const form = useSchemaForm({
    schema: familyInput,
    defaultValues: {
      name: '',
      displayName: '',
      timeZone: deviceTimeZone(),
    },
    onSubmit: (family) => session.createFamily(family),
  });

  return (
    <Editor title="Create family" form={form} saveLabel="Create family">
      <Intro
        title="Your family"
        text="Start one with a free trial, or join the one that you were invited to."
      />
      {notice ? <Banner text={notice} /> : null}
      <ListCard>
        <ListRow
          title="Join with a code"
          subtitle="If you were invited"
          leading={<IconCircle icon="key" tone="info" />}
          onPress={() => navigation.navigate('Join')}
        />
      </ListCard>
      <form.AppField name="name">
        {(field) => (
          <field.TextField
            label="Family name"
            icon="home-outline"
            placeholder="The Parkers"
            autoCapitalize="words"
          />
        )}
      </form.AppField>
      <form.AppField name="displayName">{() => <YourNameField />}</form.AppField>
      <form.AppField name="timeZone">{() => <TimeZoneField />}</form.AppField>
      <View className="flex-row flex-wrap justify-center gap-x-2">
        <Button
          label="Your account"
          icon="person-circle-outline"
          variant="ghost"
          size="small"
          onPress={() => navigation.navigate('Account')}
        />
        <SignOutButton variant="ghost" size="small" />
      </View>
    </Editor>
  );
}
