import { dismissRefused, messageOf } from '@/api';
import { Banner, toast } from '@/components/common';
import type { RefusedEdit } from '@/offline/outbox';

const TYPED_FIELDS = ['title', 'name', 'note', 'reason'];

/** The words that went into an edit, unless its label already shows them. */
function typedIn({ input, label }: RefusedEdit): string[] {
  const { body = {} } = Object(input) as { body?: Record<string, unknown> };
  return TYPED_FIELDS.map((field) => body[field]).filter(
    (text): text is string => typeof text === 'string' && !label.includes(text),
  );
}

/** An edit that the server refused, kept in sight with its words until it is dismissed. */
export function RefusedBanner({ edit }: { edit: RefusedEdit }) {
  const typed = typedIn(edit).map((text) => `You wrote: “${text}”`);
  const dismiss = () => {
    dismissRefused(edit.key).catch((error: unknown) =>
      toast({ message: messageOf(error), tone: 'danger' }),
    );
  };
  return (
    <Banner
      tone="danger"
      title={`Not saved: ${edit.label}`}
      text={[edit.error.message, ...typed].join('\n')}
      action={{ label: 'Dismiss', onPress: dismiss }}
    />
  );
}
