import { memberName } from '@chores/core';
import { View } from 'react-native';
import { Banner, Button, Text } from '@/components/common';
import { localBilling } from '@/gateways/billing';
import { useFamily } from '@/hooks/data';
import { useBilling } from './useBilling';

export function StoreActions() {
  const { error, button } = useBilling(localBilling);
  const { unpaid, isOwner, ownerName } = useFamily((view) => ({
    unpaid: ['trial', 'expired'].includes(view.family.subStatus),
    isOwner: view.me.role === 'owner',
    ownerName: memberName(view, view.family.ownerId),
  }));

  return (
    <View className="gap-2">
      {error && <Banner tone="danger" text={error} />}
      {unpaid && isOwner && <Button label="Subscribe" {...button('purchase')} />}
      {unpaid && !isOwner && (
        <Banner text={`Ask ${ownerName}, who owns the family, to subscribe.`} />
      )}
      <Text variant="caption" center>
        This is a test purchase. It charges nothing.
      </Text>
      <View className="flex-row flex-wrap justify-center gap-x-2">
        <Button label="Restore" variant="ghost" size="small" {...button('restore')} />
        <Button label="Manage in store" variant="ghost" size="small" {...button('openManage')} />
      </View>
    </View>
  );
}
