import { ANSWER_ERASED, type Snapshot } from '@chores/core';
import { useState } from 'react';
import { View } from 'react-native';
import { Banner, Text, Touchable } from '@/components/common';
import type { Action } from '@/constants/types';
import { useFamily } from '@/hooks/useFamily';
import { useZoneLabel } from '@/hooks/useTime';
import { activeClient } from '@/offline/activeClient';
import { bodyOf } from '@/offline/clashes';
import type { RefusedEdit } from '@/offline/outbox';
import { chooseVersions, type Clash, clashIn, versionsOf, withBody } from '@/stores/clashes';
import { dismissRefused, resendRefused } from '@/stores/family';
import { showError } from '@/stores/toastStore';
import { enteredIn } from '@/utils/editDetails';
import { refusalInWords } from '@/utils/messages';
import { CorrectionSheet, isCorrectable } from './CorrectionSheet';

/**
 * Somebody else was first, or it is too late, whatever is sent. An SOS is pressed anew, so that it
 * carries the time of the need.
 */
const isFinal = ({ name, error: { code } }: RefusedEdit) =>
  name === 'sendSos' || code.startsWith('already_') || code === ANSWER_ERASED.code;

/** The device's own rules let these through once, so they cannot tell when the server would. */
const UNFORESEEN = ['invalid_input', 'not_found', 'id_taken'];

function explain(edit: RefusedEdit, view: Snapshot, zone: string | null): string {
  const { decidedAt } = edit.error;
  const message = refusalInWords(edit.error, view);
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

async function settle(edit: RefusedEdit, clash: Clash) {
  const body = await chooseVersions(clash);
  if (body === null) await dismissRefused(edit.key);
  else if (body) await resendRefused(edit, withBody(edit.input, body));
}

function useActions(edit: RefusedEdit, correct: () => void): Action[] {
  const { key, name, input, error } = edit;
  const canWork = useFamily(
    () => name !== null && !UNFORESEEN.includes(error.code) && activeClient().allows(name, input),
  );
  const correctable = useFamily((view) => isCorrectable(edit, view));

  const action = (label: string, run: () => Promise<unknown>) => ({
    label,
    onPress: () => void run().catch(showError),
  });
  const dismiss = action('Dismiss', () => dismissRefused(key));
  if (name === null || isFinal(edit)) return [dismiss];
  const clash = clashIn(input, error);
  if (clash) {
    return [action('Choose', () => settle(edit, clash)), { ...dismiss, label: 'Discard my edit' }];
  }
  return [
    ...(canWork ? [action('Try again', () => resendRefused(edit, input))] : []),
    ...(correctable ? [{ label: 'Correct', onPress: correct }] : []),
    dismiss,
  ];
}

/** An edit that the server refused, kept in sight with its words until it is dealt with. */
export function RefusedBanner({ edit }: { edit: RefusedEdit }) {
  const [correcting, setCorrecting] = useState(false);
  const actions = useActions(edit, () => setCorrecting(true));
  const zone = useZoneLabel(edit.error.decidedAt ?? edit.at);
  const text = useFamily((view) => explain(edit, view, zone));
  const title = edit.error.code === ANSWER_ERASED.code ? edit.label : `Not saved: ${edit.label}`;
  return (
    <Banner tone="danger" title={title} text={text}>
      <View className="-mb-2.5 flex-row flex-wrap gap-x-5">
        {actions.map(({ label, onPress }) => (
          <Touchable key={label} onPress={onPress} className="min-h-11 min-w-11 justify-center">
            <Text variant="label" weight="heavy" tone="danger" className="underline">
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
      {correcting && edit.name !== null && (
        <CorrectionSheet edit={edit} onClose={() => setCorrecting(false)} />
      )}
    </Banner>
  );
}
