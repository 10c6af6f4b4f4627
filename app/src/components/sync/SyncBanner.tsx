import { subscriptionExpired } from '@chores/core';
import { NavigationRouteContext } from '@react-navigation/native';
import { useContext } from 'react';
import { ScrollView, View } from 'react-native';
import { Banner } from '@/components/common';
import { useConnection, useFamily, useRefusedEdits, useUnsentCount } from '@/hooks/data';
import { navigationRef } from '@/navigation/params';
import { useSession } from '@/stores/session';
import { RefusedBanner } from './RefusedBanner';

function ReadOnlyBanner() {
  const role = useFamily(({ me }) => me.role);
  const alreadyThere = useContext(NavigationRouteContext)?.name === 'Subscription';
  const action = {
    label: role === 'owner' ? 'Renew' : 'Details',
    onPress: () => navigationRef.navigate('Subscription'),
  };
  return (
    <Banner
      tone="points"
      icon="lock-closed"
      text={subscriptionExpired().message}
      action={role === 'child' || alreadyThere ? undefined : action}
    />
  );
}

function FamilyStatus() {
  const connection = useConnection();
  const unsent = useUnsentCount();
  const refused = useRefusedEdits();
  const expired = useFamily(({ family }) => family.subStatus === 'expired');
  const offline = connection === 'offline';
  const readOnly = expired || connection === 'paused';
  if (!offline && !readOnly && refused.length === 0) return null;

  return (
    <View className="my-2 gap-2">
      {offline && (
        <Banner
          tone="points"
          icon="cloud-offline"
          text={unsent > 0 ? 'Offline – will send when connected' : 'Offline – showing saved data'}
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
