import type { NewCareLink } from '@chores/core';
import { View } from 'react-native';
import { Button, copyText, IconButton, Text } from '@/components/common';
import type { CareApp } from './careApps';
import { QrCode } from './QrCode';

interface SetupCodeProps {
  app: CareApp;
  link: NewCareLink;
  serverUrl: string;
}

export function SetupCode({ app, link, serverUrl }: SetupCodeProps) {
  const setupLink = app.setupLink(link);
  return (
    <>
      <QrCode text={setupLink} label={`Set-up code for ${app.name}`} />
      <Button
        label="Copy set-up link"
        icon="copy-outline"
        variant="ghost"
        size="small"
        onPress={() => void copyText(setupLink, 'Link copied')}
      />
      <View className="gap-1 rounded-xl bg-well py-3 pl-3 pr-1">
        <Text variant="caption">Or enter these in the app’s settings:</Text>
        {Object.entries(app.settings(link, serverUrl)).map(([name, value]) => (
          <View key={name} className="flex-row items-center">
            <View className="flex-1">
              <Text variant="label">{name}</Text>
              <Text variant="caption" testID={name} selectable>
                {value}
              </Text>
            </View>
            <IconButton
              icon="copy-outline"
              tone="brand"
              label={`Copy ${name}`}
              onPress={() => void copyText(value)}
            />
          </View>
        ))}
      </View>
    </>
  );
}
