import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button, Logo, Text } from '@/components/common';
import { useSession } from '@/stores/session';

/** Somebody without a family has no Settings through which to reach their account. */
function AccountLink() {
  const navigation = useNavigation();
  const hasNoFamily = useSession(({ stage }) => stage === 'noFamily');
  if (!hasNoFamily) return null;
  return (
    <Button
      label="Your account"
      icon="person-circle-outline"
      variant="ghost"
      size="small"
      className="-my-2"
      onPress={() => navigation.navigate('Account')}
    />
  );
}

export function Intro({ title, text, level = 2 }: { title: string; text: string; level?: 1 | 2 }) {
  return (
    <View className="items-center gap-2 pb-2">
      <Logo variant="parent" size={72} />
      <Text variant="title" level={level} center>
        {title}
      </Text>
      <Text tone="muted" center>
        {text}
      </Text>
      <AccountLink />
    </View>
  );
}
