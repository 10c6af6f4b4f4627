import { View } from 'react-native';
import { refresh } from '@/api';
import {
  Banner,
  Card,
  IconCircle,
  ListCard,
  ListRow,
  Screen,
  Section,
  Text,
} from '@/components/common';
import { PinnedSos } from '@/components/sos/PinnedSos';
import { StoreActions } from '@/components/subscription/StoreActions';
import { usePlan } from '@/components/subscription/usePlan';
import { useFamily } from '@/hooks/data';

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
