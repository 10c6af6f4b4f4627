import type { ReactNode } from 'react';
import { Banner, Button, Screen } from '@/components/common';
import type { SchemaForm } from '@/components/form/Form';
import type { Action } from '@/constants/types';
import { Gone } from './Gone';

interface EditorProps<Values> {
  title: string;
  subtitle?: string;
  form: SchemaForm<Values>;
  saveLabel?: string;
  remove?: Action;
  children: ReactNode;
}

/** A screen of fields, with Save pinned and a quiet Delete under them. */
export function Editor<Values>({
  form,
  saveLabel = 'Save',
  remove,
  children,
  ...header
}: EditorProps<Values>) {
  return (
    <Screen
      {...header}
      footer={
        <form.AppForm>
          <form.SubmitButton label={saveLabel} edits />
        </form.AppForm>
      }
    >
      {children}
      {remove && <Button {...remove} edits icon="trash" variant="secondary" tone="danger" />}
    </Screen>
  );
}

/** Heads a form whose record was deleted while it was open. What was typed is not lost. */
export function DeletedMeanwhile({ what }: { what: string }) {
  return (
    <Banner tone="points" icon="trash" text={`This ${what} was deleted. Save adds it again.`} />
  );
}

/** Stands in for an editor whose record somebody has deleted. */
export function Deleted({ what }: { what: string }) {
  return <Gone screen={`Edit ${what}`} icon="trash" title={`This ${what} was deleted`} />;
}
