import { memberName } from '@chores/core';
import { useState } from 'react';
import { View } from 'react-native';
import { messageOf } from '@/api/errors';
import {
  Banner,
  Button,
  Card,
  IconCircle,
  ListCard,
  ListRow,
  Screen,
  Section,
  Text,
} from '@/components/common';
import { PinnedSos } from '@/components/sos/PinnedSos';
import { type BillingGateway, localBilling } from '@/gateways/billing';
import { useFamily } from '@/hooks/useFamily';
import { usePlan } from '@/hooks/usePlan';
import { refresh } from '@/stores/family';
import { toast } from '@/stores/toastStore';
import { iPay } from '@/utils/payers';

type Step = Exclude<keyof BillingGateway, 'getStatus'>;

const SUCCESS: Partial<Record<Step, string>> = {
  purchase: 'Subscribed. The whole family is covered.',
  restore: 'Purchase restored',
};

/** Runs one step with the store at a time. The status on screen is always the server's. */
function useBilling(gateway: BillingGateway) {
  const [busy, setBusy] = useState<Step | null>(null);
  const [error, setError] = useState<string | null>(null);

  async function run(step: Step): Promise<void> {
    setBusy(step);
    setError(null);
    try {
      const status = await gateway[step]();
      const message = SUCCESS[step];
      if (message && (status === 'active' || status === 'grace')) toast({ message });
    } catch (thrown) {
      setError(messageOf(thrown));
    }
    setBusy(null);
  }

  return {
    error,
    /** The props of the button for a step. */
    button: (step: Step) => ({
      loading: busy === step,
      disabled: busy !== null && busy !== step,
      onPress: () => void run(step),
    }),
  };
}

function StoreActions() {
  const { error, button } = useBilling(localBilling);
  const { unpaid, paysToo, isOwner, ownerName } = useFamily((view) => ({
    unpaid: ['trial', 'expired'].includes(view.family.subStatus),
    paysToo: iPay(view),
    isOwner: view.me.role === 'owner',
    ownerName: memberName(view, view.family.ownerId),
  }));

  return (
    <View className="gap-2">
      {error && <Banner tone="danger" text={error} />}
      {unpaid && isOwner && <Button label="Subscribe" {...button('purchase')} />}
      {!unpaid && isOwner && !paysToo && (
        <>
          <Banner text="A subscription leaves with whoever pays for it. Subscribe before they leave, and the family never locks." />
          <Button label="Subscribe yourself" variant="secondary" {...button('purchase')} />
        </>
      )}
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

const INCLUDED = [
  { title: 'Tasks, points and rewards', icon: 'star', tone: 'points' },
  { title: 'Location, zones and SOS', icon: 'location', tone: 'learning' },
  { title: 'Every child and caregiver', icon: 'people', tone: 'chore' },
] as const;

function PlanCard() {
  const { title, text, icon, tone } = usePlan();
  return (
    <Card tone={tone}>
      <View role="status" className="items-center gap-2 py-2">
        <IconCircle icon={icon} tone={tone} size={64} solid />
        <Text variant="number" level={2} tone={tone} center>
          {title}
        </Text>
        <Text center>{text}</Text>
      </View>
    </Card>
  );
}

/** Also stands in for the Map while the family is locked. */
export function SubscriptionScreen() {
  const hasStore = useFamily(({ capabilities }) => capabilities.billing !== 'none');
  return (
    <Screen title="Subscription" hideStatus onRefresh={refresh}>
      <PinnedSos />
      <PlanCard />
      {hasStore ? (
        <StoreActions />
      ) : (
        <Banner
          title="Purchasing is unavailable"
          text="This server is not connected to a store. Ask whoever runs it."
        />
      )}
      <Section title="What it covers">
        <ListCard>
          {INCLUDED.map(({ title, ...look }) => (
            <ListRow key={title} title={title} leading={<IconCircle {...look} />} />
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}
