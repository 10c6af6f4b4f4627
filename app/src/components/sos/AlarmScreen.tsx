import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner, Icon, Text } from '@/components/common';
import { Window } from '@/components/common/Window';
import { COLUMN_WIDTH } from '@/constants/tokens';
import type { SirenTrouble } from '@/gateways/sirenTypes';
import { useShades } from '@/hooks/useColors';
import { useSheetStore } from '@/stores/sheetStore';

const TROUBLES: Record<SirenTrouble, string> = {
  blocked: 'Your browser is blocking the sound. Tap anywhere to turn it on.',
  failed: 'The sound could not be played on this device.',
};

interface AlarmScreenProps {
  title: string;
  trouble: SirenTrouble | null;
  onClose: () => void;
  /** The details and buttons, in a panel within a thumb's reach. */
  children: ReactNode;
}

function Beacon() {
  const { fill } = useShades('danger');
  return (
    <View aria-hidden className="rounded-full bg-white/10 p-6">
      <View className="rounded-full bg-white/20 p-6">
        <View className="h-24 w-24 items-center justify-center rounded-full bg-white">
          <Icon name="notifications" size={52} color={fill} />
        </View>
      </View>
    </View>
  );
}

export function AlarmScreen({ title, trouble, onClose, children }: AlarmScreenProps) {
  const insets = useSafeAreaInsets();
  // The window that opened last is on top, so this one opens anew whenever a sheet does.
  const sheets = useSheetStore(({ layers, question }) => [...layers, question?.title].join());
  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Window key={sheets} urgent title={title} onClose={onClose}>
      <StatusBar style="light" />
      <ScrollView
        bounces={false}
        className="flex-1 bg-danger-fill"
        contentContainerClassName="grow items-center"
      >
        {/* It takes a browser's focus, or somebody who is typing would press the first button. */}
        <View
          tabIndex={-1}
          className="max-w-full grow items-center justify-center gap-5 px-5 pb-6 web:!outline-none"
          style={{ paddingTop: insets.top + 24 }}
        >
          <Beacon />
          <Text variant="display" level={1} center className="max-w-full text-white">
            {title}
          </Text>
        </View>
        <View
          className="w-full gap-3 rounded-t-3xl bg-card px-5 pt-5"
          style={{ maxWidth: COLUMN_WIDTH, paddingBottom: Math.max(insets.bottom, 20) }}
        >
          {trouble && <Banner tone="points" icon="volume-mute" text={TROUBLES[trouble]} />}
          {children}
        </View>
      </ScrollView>
    </Window>
  );
}
