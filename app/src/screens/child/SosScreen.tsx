import { useState } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { messageOf } from '@/api/errors';
import { Card, IconCircle, Screen, Text, Touchable } from '@/components/common';
import type { Tone } from '@/constants/tokens';
import type { IconName } from '@/constants/types';
import { useColors } from '@/hooks/useColors';
import { useFamily } from '@/hooks/useFamily';
import { useNativeDriver } from '@/hooks/useMotion';
import { useSosCalls } from '@/hooks/useSosCalls';
import {
  useConnection,
  useIsCutOff,
  useLockedByServer,
  usePending,
  useRefusedEdits,
} from '@/hooks/useSync';
import { useAge } from '@/hooks/useTime';
import { edit } from '@/stores/family';
import { confirm } from '@/stores/sheetStore';
import { toast } from '@/stores/toastStore';
import { haptic } from '@/utils/haptics';

const HOLD_MS = 1500;
const HALO_SIZE = 232;
const BUTTON_SIZE = 168;

/** Holding sends. A plain press, which is all that screen readers and keyboards give, asks first. */
function SosButton({ off, onSend }: { off: boolean; onSend: () => void }) {
  const { danger, neutral, edge, ink } = useColors();
  const { tint, bright, fill, on } = off ? { ...neutral, fill: edge, on: ink } : danger;
  const [held] = useState(() => new Animated.Value(0));
  const scale = held.interpolate({ inputRange: [0, 1], outputRange: [BUTTON_SIZE / HALO_SIZE, 1] });
  const grow = (toValue: number, duration: number) =>
    Animated.timing(held, { toValue, duration, easing: Easing.linear, useNativeDriver }).start();

  async function ask(): Promise<void> {
    const sure = await confirm({
      title: 'Send an SOS?',
      message: 'It tells your family that you need help.',
      confirmLabel: 'Send SOS now',
      danger: true,
    });
    if (sure) onSend();
  }

  return (
    <Touchable
      aria-label={off ? 'SOS is off' : 'Send SOS'}
      disabled={off}
      delayLongPress={HOLD_MS}
      onPressIn={() => grow(1, HOLD_MS)}
      onPressOut={() => grow(0, 150)}
      onLongPress={onSend}
      onPress={() => void ask()}
      className="select-none items-center justify-center self-center rounded-full active:opacity-100"
      style={{ width: HALO_SIZE, height: HALO_SIZE, backgroundColor: tint }}
    >
      <Animated.View style={[styles.halo, { backgroundColor: bright, transform: [{ scale }] }]} />
      <View
        className="items-center justify-center rounded-full"
        style={{ width: BUTTON_SIZE, height: BUTTON_SIZE, backgroundColor: fill }}
      >
        <Text variant="display" color={on} className="text-[48px] leading-[56px]">
          SOS
        </Text>
        <Text variant="label" weight="heavy" color={on} maxFontSizeMultiplier={1.3}>
          {off ? 'Off' : 'Hold to send'}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  halo: { position: 'absolute', inset: 0, borderRadius: HALO_SIZE / 2, opacity: 0.6 },
});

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
  stuck: {
    title: 'An SOS may not get through',
    text: `This app cannot work with the server right now. ${GET_HELP}`,
    icon: 'warning',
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
  const cutOff = useIsCutOff();
  const locked = useLockedByServer();
  const ageOf = useAge();

  if (pending) return offline ? STATUSES.waiting : STATUSES.sending;
  if (refusal && refusal.at > (lastSentAt ?? '')) {
    return locked ? { ...STATUSES.refused, text: STATUSES.off.text } : STATUSES.refused;
  }
  if (locked) return STATUSES.off;
  if (!call && cutOff) return offline ? STATUSES.offline : STATUSES.stuck;
  if (!call) return STATUSES.ready;
  if (call.answer) {
    return { title: call.answer, text: 'Your SOS has been seen.', icon: 'heart', tone: 'brand' };
  }
  return {
    title: `SOS sent ${ageOf(call.sos.at)}`,
    text: `${cutOff ? 'You are not connected, so an answer cannot reach you.' : 'Nobody has answered yet.'} ${GET_HELP}`,
    icon: 'paper-plane',
    tone: 'points',
  };
}

function SosStatus() {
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

function send(): void {
  edit('sendSos', { body: {} }).then(
    () => haptic('success'),
    (error: unknown) =>
      toast({ message: `Your SOS was not sent. ${messageOf(error)}`, tone: 'danger' }),
  );
}

export function SosScreen() {
  const locked = useLockedByServer();
  const reachesClosedApps = useFamily(({ capabilities }) => capabilities.reachesClosedApps);
  return (
    <Screen title="SOS" hideStatus>
      <SosStatus />
      <View className="grow justify-center">
        <SosButton off={locked} onSend={send} />
      </View>
      <Text variant="caption" center>
        {!reachesClosedApps &&
          !locked &&
          'Your family hears the alarm only while their app is open. '}
        SOS does not call the emergency services.
      </Text>
    </Screen>
  );
}
