import { useEffect, useState } from 'react';
import { Button } from '@/components/common';
import { useLocked } from '@/hooks/useFamily';
import { usePushReceived } from '@/hooks/usePushes';
import { useSiren } from '@/hooks/useSiren';
import { acknowledge, mapLabel, showOnMap, type SosCall, useSosCalls } from '@/hooks/useSosCalls';
import { refresh } from '@/stores/family';
import { navigationRef, type RootParams } from '@/stores/navigation';
import { AlarmScreen } from './AlarmScreen';
import { SosFacts } from './SosNotes';

/** The SOSes that the screen has made way for: by its own buttons, or a tap on a notification. */
function useSeen() {
  const [seen, setSeen] = useState<string[]>([]);
  const see = (id: string) => setSeen((ids) => (ids.includes(id) ? ids : [...ids, id]));
  useEffect(
    () =>
      navigationRef.addListener('state', () => {
        const { sosId } = (navigationRef.getCurrentRoute()?.params as RootParams['Map']) ?? {};
        if (sosId) see(sosId);
      }),
    [],
  );
  return { seen, see };
}

/**
 * Follows the family's unanswered SOSes rather than pushes, so it also takes over on opening, and
 * ends when anybody acknowledges. Looking at the map leaves the sound on.
 */
export function SosAlarm() {
  const calls = useSosCalls().filter(({ answer }) => answer === null);
  const locked = useLocked();
  const { seen, see } = useSeen();
  const trouble = useSiren(calls.map(({ sos }) => sos.id).join() || null);
  usePushReceived(({ alarm }) => void (alarm && refresh()));

  const call = calls.find(({ sos }) => !seen.includes(sos.id));
  if (!call) return null;
  const leaveFor = (action: (call: SosCall) => void) => () => {
    see(call.sos.id);
    action(call);
  };

  return (
    <AlarmScreen
      key={call.sos.childId}
      title={`SOS from ${call.childName}`}
      trouble={trouble}
      onClose={leaveFor(showOnMap)}
    >
      <SosFacts sos={call.sos} />
      <Button label="Acknowledge" variant="danger" onPress={leaveFor(acknowledge)} />
      {!locked && (
        <Button
          label={mapLabel(call)}
          icon="map"
          variant="secondary"
          tone="neutral"
          onPress={leaveFor(showOnMap)}
        />
      )}
    </AlarmScreen>
  );
}
