import type { SosEvent } from '@chores/core';
import { IconCircle, ListRow } from '@/components/common';
import { useAge } from './useAge';

/** An SOS can carry a position from long before it, which must not pass for where the child was. */
export function SosRow({ sos }: { sos: SosEvent }) {
  const ageOf = useAge();
  return (
    <ListRow
      testID="sos-position"
      title={`SOS · ${ageOf(sos.at)}`}
      titleTone="danger"
      subtitle={
        sos.positionAt ? `Position from ${ageOf(sos.positionAt)}` : 'It came without a position.'
      }
      leading={<IconCircle icon="alert-circle" tone="danger" />}
    />
  );
}
