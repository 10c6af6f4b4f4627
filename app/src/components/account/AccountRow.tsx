import { useNavigation } from '@react-navigation/native';
import { IconCircle, ListRow } from '@/components/common';

export function AccountRow() {
  const navigation = useNavigation();
  return (
    <ListRow
      title="Account"
      subtitle="Password, devices and your data"
      leading={<IconCircle icon="person-circle" tone="info" />}
      onPress={() => navigation.navigate('Account')}
    />
  );
}
