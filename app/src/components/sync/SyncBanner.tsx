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

const MOST_REFUSALS_SHOWN = 10;

/** `waiting` is for when edits are queued. */
const TROUBLES = {
  offline: {
    icon: 'cloud-offline',
    idle: 'Offline – showing saved data',
    waiting: 'Offline – will send when connected',
  },
  failing: {
    icon: 'warning',
    idle: 'The server is not working – showing saved data',
    waiting: 'The server is not working – will send when it is back',
  },
  outdated: {
    icon: 'arrow-up-circle',
    idle: 'This app needs updating – showing saved data',
    waiting: 'This app needs updating – your changes are kept until then',
  },
} as const;

function FamilyStatus() {
  const connection = useConnection();
  const unsent = useUnsentCount() > 0;
  const refused = useRefusedEdits();
  const full = useStorageFull();
  const expired = useFamily(({ family }) => family.subStatus === 'expired');
  const trouble = connection === 'online' || connection === 'paused' ? null : TROUBLES[connection];
  const readOnly = expired || connection === 'paused';
  if (!trouble && !full && !readOnly && refused.length === 0) return null;

  return (
    <View className="my-2 gap-2">
      {trouble && (
        <Banner tone="points" icon={trouble.icon} text={unsent ? trouble.waiting : trouble.idle} />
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
        <ScrollView
          className="max-h-52"
          contentContainerClassName="gap-2"
          keyboardShouldPersistTaps="handled"
        >
          {refused.slice(0, MOST_REFUSALS_SHOWN).map((edit) => (
            <RefusedBanner key={edit.key} edit={edit} />
          ))}
          {refused.length > MOST_REFUSALS_SHOWN && (
            <Banner tone="danger" text={`${refused.length - MOST_REFUSALS_SHOWN} more not saved`} />
          )}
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
