import { ANSWER_ERASED, type Snapshot } from '@chores/core';
import { View } from 'react-native';
import { Banner, Text, Touchable } from '@/components/common';
import type { Action } from '@/constants/types';
import { useFamily } from '@/hooks/useFamily';
import { useZoneLabel } from '@/hooks/useTime';
import type { RefusedEdit } from '@/offline/outbox';
import {
  bodyOf,
  chooseVersions,
  type Clash,
  clashIn,
  versionsOf,
  withBody,
} from '@/stores/clashes';
import { dismissRefused, resendRefused } from '@/stores/family';
import { showError } from '@/stores/toastStore';
import { enteredIn } from '@/utils/editDetails';

/** Somebody else was first, or the record has gone: sending it again would change nothing. */
const isFinal = ({ name, error: { code } }: RefusedEdit) =>
  name === null || code.startsWith('already_') || ['not_found', ANSWER_ERASED.code].includes(code);

function explain(edit: RefusedEdit, view: Snapshot, zone: string | null): string {
  const { message, decidedAt } = edit.error;
  const clash = clashIn(edit.input, edit.error);
  const versions = clash ? versionsOf(clash, view) : [];
  const clashing = versions.map(({ detail }) => detail);
  const lines = [
    decidedAt && zone ? message.replace(/\.$/, ` (${zone}).`) : message,
    ...versions.map(
      ({ detail, mine, theirs }) => `${detail.label}: yours is ${mine}, theirs is ${theirs}`,
    ),
    enteredIn(bodyOf(edit.input), view, clashing).join(' · '),
  ];
  return lines.filter(Boolean).join('\n');
}

async function settle({ key, input }: RefusedEdit, clash: Clash) {
  const body = await chooseVersions(clash);
  if (body === null) await dismissRefused(key);
  else if (body) await resendRefused(key, withBody(input, body));
}

function actionsFor(edit: RefusedEdit): Action[] {
  const action = (label: string, run: () => Promise<unknown>) => ({
    label,
    onPress: () => void run().catch(showError),
  });
  const clash = clashIn(edit.input, edit.error);
  const dismiss = action('Dismiss', () => dismissRefused(edit.key));
  if (isFinal(edit)) return [dismiss];
  if (clash)
    return [action('Choose', () => settle(edit, clash)), { ...dismiss, label: 'Discard my edit' }];
  return [action('Try again', () => resendRefused(edit.key, edit.input ?? {})), dismiss];
}

/** An edit that the server refused, kept in sight with its words until it is dealt with. */
export function RefusedBanner({ edit }: { edit: RefusedEdit }) {
  const zone = useZoneLabel(edit.error.decidedAt ?? edit.at);
  const text = useFamily((view) => explain(edit, view, zone));
  const title = edit.error.code === ANSWER_ERASED.code ? edit.label : `Not saved: ${edit.label}`;
  return (
    <Banner tone="danger" title={title} text={text}>
      <View className="-mb-2.5 flex-row flex-wrap gap-x-5">
        {actionsFor(edit).map(({ label, onPress }) => (
          <Touchable key={label} onPress={onPress} className="min-h-11 min-w-11 justify-center">
            <Text variant="label" weight="heavy" tone="danger" className="underline">
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </Banner>
  );
}
