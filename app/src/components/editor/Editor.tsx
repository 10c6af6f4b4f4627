import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, EmptyState, Screen } from '@/components/common';
import type { Action } from '@/components/common/types';
import type { SchemaForm } from '@/components/form';

interface EditorProps<Values> {
  title: string;
  subtitle?: string;
  form: SchemaForm<Values>;
  remove?: Action;
  children: ReactNode;
}

/** A screen of fields, with Save pinned and a quiet Delete under them. */
export function Editor<Values>({ form, remove, children, ...header }: EditorProps<Values>) {
  return (
    <Screen
      {...header}
      footer={
        <form.AppForm>
          <form.SubmitButton label="Save" />
        </form.AppForm>
      }
    >
      {children}
      {remove && <Button {...remove} icon="trash" variant="secondary" tone="danger" />}
    </Screen>
  );
}

/** Stands in for an editor whose record somebody has deleted. */
export function Deleted({ what }: { what: string }) {
  const navigation = useNavigation();
  return (
    <Screen title={`Edit ${what}`}>
      <EmptyState
        icon="trash"
        title={`This ${what} was deleted`}
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
