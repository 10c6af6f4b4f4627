import { type Endpoint, endpoints, type Snapshot } from '@chores/core';
import { z } from 'zod';
import { Banner, Sheet } from '@/components/common';
import { ChildrenField } from '@/components/editor/ChildrenField';
import { type SchemaForm, useSchemaForm } from '@/components/form/Form';
import { useSheetGuard } from '@/hooks/useEditing';
import { bodyOf, type Values } from '@/offline/clashes';
import type { RefusedEdit } from '@/offline/outbox';
import { withBody } from '@/stores/clashes';
import { currentFamily, resendRefused } from '@/stores/family';
import { detailsOf } from '@/utils/editDetails';

const CONTROLS = {
  text: ['title', 'name', 'displayName', 'subject', 'goalName', 'text', 'note', 'reason'],
  number: ['points', 'delta', 'amount', 'cost', 'stock', 'target', 'birthYear', 'radiusM'],
  date: ['dueDate', 'from', 'to'],
  time: ['dueTime', 'reminderTime', 'start', 'end'],
  weekdays: ['weekdays'],
  children: ['childIds'],
};

const controlOf = (field: string) =>
  Object.entries(CONTROLS).find(([, fields]) => fields.includes(field))?.[0];

const isFilled = (value: unknown) => value != null && !(Array.isArray(value) && !value.length);

const enteredFields = (body: Values) =>
  Object.keys(body).filter((field) => controlOf(field) && isFilled(body[field]));

const stillThere = (childIds: unknown, { children }: Snapshot) =>
  (childIds as string[]).filter((id) => children.some((child) => child.id === id));

/** Whether other values could get a refused edit through. Other words help only where at fault. */
export function isCorrectable({ input, error }: RefusedEdit, view: Snapshot): boolean {
  const body = bodyOf(input);
  const { childIds } = body;
  if (error.code === 'not_found') {
    return Array.isArray(childIds) && stillThere(childIds, view).length < childIds.length;
  }
  return enteredFields(body).some((field) =>
    error.fields ? field in error.fields : controlOf(field) !== 'text',
  );
}

function Control({ form, name }: { form: SchemaForm<Values>; name: string }) {
  const label = name === 'dueDate' ? 'Due date' : (detailsOf([name])[0]?.label ?? name);
  return (
    <form.AppField name={name}>
      {(field) =>
        ({
          text: <field.TextField label={label} />,
          number: <field.NumberField label={label} min={name === 'delta' ? -Infinity : 0} />,
          date: <field.DateField label={label} />,
          time: <field.TimeField label={label} />,
          weekdays: <field.WeekdaysField label={label} />,
          children: <ChildrenField />,
        })[controlOf(name) as keyof typeof CONTROLS]
      }
    </form.AppField>
  );
}

interface CorrectionSheetProps {
  edit: RefusedEdit & { name: string };
  onClose: () => void;
}

/** What was entered for a refused edit, to change and send again. */
export function CorrectionSheet({ edit, onClose }: CorrectionSheetProps) {
  const body = bodyOf(edit.input);
  const view = currentFamily();
  const endpoint: Endpoint = endpoints[edit.name];
  const form = useSchemaForm<Values, unknown>({
    schema: endpoint.body ?? z.unknown(),
    defaultValues:
      view && body.childIds ? { ...body, childIds: stillThere(body.childIds, view) } : body,
    async onSubmit(corrected) {
      await resendRefused(edit, withBody(edit.input, corrected as Values));
      onClose();
    },
  });
  const close = useSheetGuard(form, onClose);

  return (
    <Sheet
      title={edit.label}
      onClose={close}
      footer={
        <form.AppForm>
          <form.SubmitButton label="Send again" />
        </form.AppForm>
      }
    >
      <Banner tone="points" text={edit.error.message} />
      {enteredFields(body).map((name) => (
        <Control key={name} form={form} name={name} />
      ))}
    </Sheet>
  );
}
