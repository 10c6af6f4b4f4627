import { familyInput } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { YourNameField } from '@/components/caregivers/YourNameField';
import { Banner, IconCircle, ListCard, ListRow, Screen } from '@/components/common';
import { TimeZoneField } from '@/components/family/TimeZoneField';
import { useSchemaForm } from '@/components/form';
import { session, useSession } from '@/stores/session';
import { deviceTimeZone } from '@/utils/timeZones';
import { SignOutButton } from '../settings/SignOutButton';
import { Intro } from './Intro';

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
    <Screen
      title="Create family"
      hideStatus
      footer={
        <form.AppForm>
          <form.SubmitButton label="Create family" />
        </form.AppForm>
      }
    >
      <Intro
        title="Your family"
        text="Start one with a free trial, or join the one that you were invited to."
      />
      {notice ? <Banner text={notice} /> : null}
      <ListCard>
        <ListRow
          title="Join with a code"
          subtitle="If somebody has invited you"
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
      <SignOutButton variant="ghost" />
    </Screen>
  );
}
