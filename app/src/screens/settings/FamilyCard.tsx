import { useNavigation } from '@react-navigation/native';
import { IconCircle, ListCard, ListRow } from '@/components/common';
import { PendingMark } from '@/components/sync/PendingMark';
import { useFamily } from '@/hooks/data';
import { zoneCity } from '@/utils/timeZones';

export function FamilyCard() {
  const navigation = useNavigation();
  const { name, timeZone } = useFamily((view) => view.family);
  return (
    <ListCard>
      <ListRow
        title={name}
        subtitle={`${zoneCity(timeZone)} time`}
        leading={<IconCircle icon="home" tone="brand" />}
        trailing={<PendingMark id="family" />}
        chevron
        onPress={() => navigation.navigate('FamilyEditor')}
      />
      <ListRow
        title="Activity"
        subtitle="Who did what"
        leading={<IconCircle icon="time" tone="info" />}
        onPress={() => navigation.navigate('Activity')}
      />
    </ListCard>
  );
}
