import { View } from 'react-native';
import { Card, IconCircle, type IconName, Text } from '@/components/common';
import { useAge } from '@/components/map/useAge';
import type { Tone } from '@/constants/tokens';
import { useConnection, useFamily, usePending, useRefusedEdits } from '@/hooks/data';
import { useLocked } from '@/hooks/useLocked';
import { useSosCalls } from './useSosCalls';

interface Status {
  title: string;
  text: string;
  icon: IconName;
  tone: Tone;
}

const GET_HELP = 'Call a parent, or ask an adult near you.';

const STATUSES = {
  off: {
    title: 'SOS is off',
    text: `Your family has no subscription, so nothing can be sent. ${GET_HELP}`,
    icon: 'lock-closed',
    tone: 'neutral',
  },
  refused: { title: 'Your SOS was not sent', text: GET_HELP, icon: 'close', tone: 'danger' },
  waiting: {
    title: 'Offline – will send when connected',
    text: `Your SOS has not been sent yet. Keep this app open. ${GET_HELP}`,
    icon: 'cloud-offline',
    tone: 'points',
  },
  sending: {
    title: 'Sending…',
    text: `Your SOS has not arrived yet. ${GET_HELP}`,
    icon: 'cloud-upload',
    tone: 'points',
  },
  offline: {
    title: 'You are offline',
    text: 'An SOS would wait until you are connected again.',
    icon: 'cloud-offline',
    tone: 'points',
  },
  ready: {
    title: 'Need help?',
    text: 'Hold the button to send an SOS to your family.',
    icon: 'hand-left',
    tone: 'info',
  },
} satisfies Record<string, Status>;

/** An SOS counts as sent only once the server has it, and as heard only once it is acknowledged. */
function useStatus(): Status {
  const [call] = useSosCalls();
  const pending = usePending(call?.sos.id);
  const refusal = useRefusedEdits().findLast(({ name }) => name === 'sendSos');
  const lastSentAt = useFamily(({ sosEvents }) =>
    sosEvents
      .map(({ at }) => at)
      .sort()
      .at(-1),
  );
  const offline = useConnection() === 'offline';
  const locked = useLocked();
  const ageOf = useAge();

  if (locked) return STATUSES.off;
  if (pending) return offline ? STATUSES.waiting : STATUSES.sending;
  if (refusal && refusal.at > (lastSentAt ?? '')) return STATUSES.refused;
  if (!call) return offline ? STATUSES.offline : STATUSES.ready;
  if (call.answer) {
    return { title: call.answer, text: 'Your SOS has been seen.', icon: 'heart', tone: 'brand' };
  }
  return {
    title: `SOS sent ${ageOf(call.sos.at)}`,
    text: `${offline ? 'You are offline, so an answer cannot reach you.' : 'Nobody has answered yet.'} ${GET_HELP}`,
    icon: 'paper-plane',
    tone: 'points',
  };
}

export function SosStatus() {
  const { title, text, icon, tone } = useStatus();
  return (
    <Card tone={tone}>
      <View role="status" aria-live="assertive" className="flex-row items-center gap-3">
        <IconCircle icon={icon} tone={tone} size={44} solid />
        <View className="flex-1 gap-0.5">
          <Text variant="heading" tone={tone}>
            {title}
          </Text>
          <Text>{text}</Text>
        </View>
      </View>
    </Card>
  );
}
