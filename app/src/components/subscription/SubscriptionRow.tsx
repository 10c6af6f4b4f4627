import { useNavigation } from '@react-navigation/native';
import { IconCircle, ListRow } from '@/components/common';
import { usePlan } from './usePlan';

export function SubscriptionRow() {
  const navigation = useNavigation();
  const { title, icon, tone } = usePlan();
  return (
    <ListRow
      title="Subscription"
      subtitle={title}
      leading={<IconCircle icon={icon} tone={tone} />}
      onPress={() => navigation.navigate('Subscription')}
    />
  );
}
