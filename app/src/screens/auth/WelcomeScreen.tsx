import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { CredentialsForm } from '@/components/account/CredentialsForm';
import { Intro } from '@/components/account/Intro';
import { Banner, Button, Screen, Text } from '@/components/common';
import { canChooseServer, useSession } from '@/stores/session';

export function WelcomeScreen() {
  const navigation = useNavigation();
  const notice = useSession((state) => state.notice);
  const email = useSession((state) => state.email);
  const server = useSession((state) => state.serverAddress);

  return (
    <Screen hideStatus>
      <View className="grow justify-center gap-4">
        <Intro
          level={1}
          title="Parent Chore Tracker"
          text="You set the chores. They tick them off and earn the points."
        />
        {notice ? <Banner text={notice} /> : null}
        <CredentialsForm purpose="signIn" email={email ?? ''} />
        <Text variant="caption" center className="pt-2">
          New here?
        </Text>
        <Button
          label="Create account"
          variant="secondary"
          onPress={() => navigation.navigate('CreateAccount')}
        />
        {canChooseServer && (
          <Button
            label={`Server: ${server}`}
            icon="server-outline"
            variant="ghost"
            size="small"
            onPress={() => navigation.navigate('ServerAddress')}
          />
        )}
      </View>
    </Screen>
  );
}
