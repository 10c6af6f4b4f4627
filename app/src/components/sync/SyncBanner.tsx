import { ScrollView, View } from 'react-native';
import { Banner } from '@/components/common';
import { useFamily } from '@/hooks/useFamily';
import { useConnection, useRefusedEdits, useStorageFull, useUnsentCount } from '@/hooks/useSync';
import { openSubscription } from '@/stores/navigation';
import { useSession } from '@/stores/session';
import { RefusedBanner } from './RefusedBanner';

/** It is pinned over every screen, so the Subscription screen says the rest. */
function ReadOnlyBanner() {
  const role = useFamily(({ me }) => me.role);
  const look = { tone: 'points', icon: 'lock-closed' } as const;
  if (role === 'child') return <Banner {...look} text="Paused until a parent subscribes" />;
  const label = role === 'owner' ? 'Subscribe' : 'Details';
  return (
    <Banner
      {...look}
      text="Read-only, and SOS is off"
      action={{ label, onPress: openSubscription }}
    />
  );
}

function FamilyStatus() {
  const connection = useConnection();
  const unsent = useUnsentCount();
  const refused = useRefusedEdits();
  const full = useStorageFull();
  const expired = useFamily(({ family }) => family.subStatus === 'expired');
  const offline = connection === 'offline';
  const readOnly = expired || connection === 'paused';
  if (!offline && !full && !readOnly && refused.length === 0) return null;

  return (
    <View className="my-2 gap-2">
      {offline && (
        <Banner
          tone="points"
          icon="cloud-offline"
          text={unsent > 0 ? 'Offline – will send when connected' : 'Offline – showing saved data'}
        />
      )}
      {full && (
        <Banner
          tone="danger"
          text="This device is out of space. Free some up to save, send and receive changes."
        />
      )}
      {readOnly && <ReadOnlyBanner />}
      {refused.length > 0 && (
        // Many refusals scroll, so that they never push the screen out of sight.
        <ScrollView className="max-h-52" contentContainerClassName="gap-2">
          {refused.map((edit) => (
            <RefusedBanner key={edit.key} edit={edit} />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

/** Says what is not reaching the server, and why. It is silent outside a family. */
export function SyncBanner() {
  const inFamily = useSession(({ stage }) => stage === 'family');
  return inFamily ? <FamilyStatus /> : null;
}
