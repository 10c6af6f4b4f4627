import { accountDeletion } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { PasswordField } from '@/components/account/AccountFields';
import { ExportRow } from '@/components/account/ExportRow';
import { Banner, EmptyState, ListCard, Screen } from '@/components/common';
import { useSchemaForm } from '@/components/form/Form';
import { useFamily } from '@/hooks/useFamily';
import { usePayerWarning } from '@/hooks/usePlan';
import { call } from '@/stores/family';
import { session, useSession } from '@/stores/session';
import { confirm } from '@/stores/sheetStore';

const TITLE = 'Delete account';
const STORE_NOTE = 'A store subscription has to be cancelled in the store.';

interface DeletionFormProps {
  consequence: string;
  /** The name of the family that goes with the account, if one does. */
  withFamily?: string;
  children?: ReactNode;
}

function DeletionForm({ consequence, withFamily, children }: DeletionFormProps) {
  const form = useSchemaForm({
    schema: accountDeletion,
    defaultValues: { password: '' },
    onSubmit: async ({ password }) => {
      const sure = await confirm({
        title: withFamily ? `Delete your account and ${withFamily}?` : 'Delete your account?',
        confirmLabel: 'Delete for good',
        danger: true,
      });
      if (!sure) return;
      await call('deleteAccount', { body: { password, withFamily: withFamily !== undefined } });
      await session.eraseAccount('Your account was deleted.');
    },
  });
  return (
    <Screen
      title={TITLE}
      hideStatus
      footer={
        <form.AppForm>
          <form.SubmitButton label="Delete my account" variant="danger" />
        </form.AppForm>
      }
    >
      <Banner tone="danger" title="This cannot be undone" text={consequence} />
      {children}
      <form.AppField name="password">
        {() => <PasswordField label="Your password" submits />}
      </form.AppField>
    </Screen>
  );
}

function HandOverFirst({ familyName }: { familyName: string }) {
  const navigation = useNavigation();
  return (
    <Screen title={TITLE}>
      <EmptyState
        icon="people"
        tone="info"
        title="Hand the family over first"
        text={`You own ${familyName}, and others rely on it. In Settings, make another caregiver the owner, or delete the family.`}
        action={{
          label: 'Open Settings',
          onPress: () => navigation.navigate('Settings', undefined, { pop: true }),
        }}
      />
    </Screen>
  );
}

function MemberDeletion() {
  const { name, isOwner, alone } = useFamily(({ family, me, caregivers }) => ({
    name: family.name,
    isOwner: me.role === 'owner',
    alone: caregivers.length === 1,
  }));
  const warning = usePayerWarning(useFamily(({ me }) => me.id));
  if (isOwner && !alone) return <HandOverFirst familyName={name} />;
  const consequence = alone
    ? `You are the only caregiver, so ${name} is deleted too: every child, task, point and location.`
    : `${warning}You leave ${name} and get no more SOS alarms. Care apps that you set up stop working. Your name stays in the history.`;
  return (
    <DeletionForm
      consequence={`${consequence} ${STORE_NOTE}`}
      withFamily={alone ? name : undefined}
    >
      <ListCard>
        <ExportRow />
      </ListCard>
    </DeletionForm>
  );
}

export function DeleteAccountScreen() {
  const inFamily = useSession(({ stage }) => stage === 'family');
  if (inFamily) return <MemberDeletion />;
  return (
    <DeletionForm consequence="Your e-mail address and password are erased, and every device is signed out." />
  );
}
