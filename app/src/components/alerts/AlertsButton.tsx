import { useNavigation } from '@react-navigation/native';
import { IconButton } from '@/components/common';
import { useFamily } from '@/hooks/data';

export function AlertsButton() {
  const navigation = useNavigation();
  const unread = useFamily(({ alerts }) => alerts.filter(({ read }) => !read).length);
  return (
    <IconButton
      icon="notifications-outline"
      label="Alerts"
      count={unread}
      onPress={() => navigation.navigate('Alerts')}
    />
  );
}
