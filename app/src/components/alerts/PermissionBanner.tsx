import { useEffect, useState } from 'react';
import { Linking, Platform, View } from 'react-native';
import { z } from 'zod';
import { Banner, Button, Card, IconCircle, Text } from '@/components/common';
import { useFamily } from '@/hooks/data';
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
    <Card tone="info" className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconCircle icon="notifications" tone="info" solid />
        <View className="flex-1">
          <Text variant="strong">Turn on notifications?</Text>
          <Text variant="caption" tone="info">
            Hear when work is waiting. Without them, {WARNING}
          </Text>
        </View>
      </View>
      <View className="flex-row gap-2">
        <Button
          label="Not now"
          variant="ghost"
          tone="info"
          size="small"
          className="flex-1"
          onPress={onLater}
        />
        <Button label="Turn on" tone="info" size="small" className="flex-1" onPress={onAllow} />
      </View>
    </Card>
  );
}

/** Offers notifications once there is a child to hear from, and warns once they are refused. */
export function PermissionBanner() {
  const { permission, request } = useNotificationPermission();
  const hasChildren = useFamily(({ children }) => children.length > 0);
  const { answer, give } = useOfferAnswer();
  // After a first refusal, Android and browsers still report the question as open.
  if (permission === 'denied' || answer === 'asked') return <PermissionWarning />;
  if (permission !== 'undecided' || answer !== 'open' || !hasChildren) return null;
  const allow = () => {
    request();
    give('asked');
  };
  return <Offer onAllow={allow} onLater={() => give('later')} />;
}
