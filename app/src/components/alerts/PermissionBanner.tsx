import { useEffect, useState } from 'react';
import { Linking, Platform, View } from 'react-native';
import { z } from 'zod';
import { Banner, IconButton } from '@/components/common';
import { useFamily } from '@/hooks/data';
import { useLocked } from '@/hooks/useLocked';
import { useNotificationPermission } from '@/hooks/usePushes';
import { activeClient } from '@/offline/activeClient';
import { bestEffort } from '@/offline/storage/rows';

const WARNING = 'SOS alarms will not sound while the app is in the background.';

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

/** Says that notifications are off on this device, and how to turn them on. */
export function PermissionWarning() {
  const { permission, request } = useNotificationPermission();
  const warning = {
    tone: 'points',
    icon: 'notifications-off',
    title: 'Notifications are off',
  } as const;
  if (permission === null || permission === 'granted') return null;
  if (permission === 'undecided') {
    return <Banner {...warning} text={WARNING} action={{ label: 'Turn on', onPress: request }} />;
  }
  if (Platform.OS !== 'web') {
    const onPress = () => bestEffort(Linking.openSettings());
    return <Banner {...warning} text={WARNING} action={{ label: 'Turn on', onPress }} />;
  }
  const remedy =
    permission === 'denied'
      ? 'Allow them in the browser’s site settings.'
      : 'This browser has none for this address.';
  return <Banner {...warning} text={`${WARNING} ${remedy}`} />;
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
  if (useLocked()) return null;
  // After a first refusal, Android and browsers still report the question as open.
  if (permission === 'denied' || answer === 'asked') return <PermissionWarning />;
  if (permission !== 'undecided' || answer !== 'open' || !hasChildren) return null;
  const allow = () => {
    request();
    give('asked');
  };
  return <Offer onAllow={allow} onLater={() => give('later')} />;
}
