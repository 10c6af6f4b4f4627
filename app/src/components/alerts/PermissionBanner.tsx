import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Linking, Platform, View } from 'react-native';
import { z } from 'zod';
import { Banner, IconButton } from '@/components/common';
import { useFamily, useLocked } from '@/hooks/useFamily';
import { useNotificationPermission } from '@/hooks/usePushes';
import { activeClient } from '@/offline/activeClient';
import { bestEffort } from '@/offline/storage/rows';

const WARNING = 'SOS alarms will not sound in the background';

const offerAnswer = z.enum(['open', 'later', 'asked']);
type OfferAnswer = z.infer<typeof offerAnswer>;

/** What this device's owner made of the offer. Null until that has been read. */
function useOfferAnswer() {
  const [stored] = useState(() => activeClient().setting('notificationOffer', offerAnswer));
  const [answer, setAnswer] = useState<OfferAnswer | null>(null);
  useEffect(() => bestEffort(stored.load().then((one) => setAnswer(one ?? 'open'))), [stored]);
  function give(one: OfferAnswer): void {
    setAnswer(one);
    bestEffort(stored.save(one));
  }
  return { answer, give };
}

/** Null where only the browser's own settings can turn notifications on. */
function useTurnOn(): (() => void) | null {
  const { permission, request } = useNotificationPermission();
  if (permission === 'undecided') return request;
  return Platform.OS === 'web' ? null : () => bestEffort(Linking.openSettings());
}

const LOOK = { tone: 'points', icon: 'notifications-off' } as const;

/** Says that notifications are off on this device, and how to turn them on. */
export function PermissionWarning() {
  const { permission } = useNotificationPermission();
  const turnOn = useTurnOn();
  if (permission === null || permission === 'granted') return null;
  const remedy =
    permission === 'denied'
      ? 'Allow them in the browser’s site settings.'
      : 'This browser has none for this address.';
  return (
    <Banner
      {...LOOK}
      title="Notifications are off"
      text={turnOn ? `${WARNING}.` : `${WARNING}. ${remedy}`}
      action={turnOn ? { label: 'Turn on', onPress: turnOn } : undefined}
    />
  );
}

/** Short, as it stands above the work that waits. */
function BriefWarning() {
  const navigation = useNavigation();
  const onPress = useTurnOn() ?? (() => navigation.navigate('NotificationSettings'));
  return <Banner {...LOOK} text={WARNING} action={{ label: 'Turn on', onPress }} />;
}

function Offer({ onAllow, onLater }: { onAllow: () => void; onLater: () => void }) {
  return (
    <View className="flex-row items-center rounded-2xl bg-info-tint">
      <Banner
        icon="notifications"
        text="Get notifications?"
        action={{ label: 'Turn on', onPress: onAllow }}
        className="flex-1 pr-0"
      />
      <IconButton icon="close" tone="info" label="Not now" onPress={onLater} />
    </View>
  );
}

/** Offers notifications once there is a child to hear from, and warns once they are refused. */
export function PermissionBanner() {
  const { permission, request } = useNotificationPermission();
  const hasChildren = useFamily(({ children }) => children.length > 0);
  const { answer, give } = useOfferAnswer();
  // Nothing is sent while locked, and the lock has a banner of its own.
  if (useLocked() || permission === null || permission === 'granted') return null;
  // After a first refusal, Android and browsers still report the question as open.
  if (permission === 'denied' || answer === 'asked') return <BriefWarning />;
  if (permission !== 'undecided' || answer !== 'open' || !hasChildren) return null;
  const allow = () => {
    request();
    give('asked');
  };
  return <Offer onAllow={allow} onLater={() => give('later')} />;
}
