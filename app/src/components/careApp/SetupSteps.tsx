import type { NewCareLink } from '@chores/core';
import { openURL } from 'expo-linking';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import {
  Button,
  copyText,
  IconButton,
  ListCard,
  Pill,
  SegmentedControl,
  Text,
} from '@/components/common';
import { CARE_APPS, type CareApp } from '@/constants/careApps';
import { THEMES } from '@/constants/tokens';
import { toast } from '@/stores/toastStore';

const SIDE = 232;

/** Dark on white in both themes, since many scanners read no other. */
function QrCode({ text, label }: { text: string; label: string }) {
  const { size, path } = useMemo(() => {
    const { size, data } = encode(text, { border: 4 });
    const squares = data.flatMap((row, y) =>
      row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')),
    );
    return { size, path: squares.join('') };
  }, [text]);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="self-center rounded-2xl border border-line bg-white"
    >
      <Svg width={SIDE} height={SIDE} viewBox={`0 0 ${size} ${size}`}>
        <Path d={path} fill={THEMES.light.ink} />
      </Svg>
    </View>
  );
}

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

const CHOICES = [
  { value: 'traccar', label: CARE_APPS.traccar.name },
  { value: 'ownTracks', label: CARE_APPS.ownTracks.name },
] as const;

interface StepProps {
  number: number;
  title: string;
  text: string;
  children?: ReactNode;
}

function Step({ number, title, text, children }: StepProps) {
  return (
    <View className="gap-3 p-4">
      <View className="flex-row items-start gap-3">
        <Pill label={String(number)} solid />
        <View className="flex-1 gap-0.5">
          <Text variant="strong">{title}</Text>
          <Text variant="caption">{text}</Text>
        </View>
      </View>
      {children}
    </View>
  );
}

const openStore = (url: string) =>
  openURL(url).catch(() => toast({ message: 'The store could not be opened.', tone: 'danger' }));

interface SetupStepsProps {
  childName: string;
  /** The set-up code for the chosen app, or the button that makes it. */
  renderCode: (app: CareApp) => ReactNode;
}

export function SetupSteps({ childName, renderCode }: SetupStepsProps) {
  const [choice, setChoice] = useState<keyof typeof CARE_APPS>('traccar');
  const app = CARE_APPS[choice];
  return (
    <>
      <SegmentedControl label="Care app" options={CHOICES} value={choice} onChange={setChoice} />
      <ListCard>
        <Step
          number={1}
          title={`Install ${app.name}`}
          text={`On ${childName}’s phone. It is free.`}
        >
          <View className="-my-1.5 flex-row flex-wrap gap-x-2">
            {app.stores.map(({ label, url }) => (
              <Pill key={label} label={label} tone="info" onPress={() => void openStore(url)} />
            ))}
          </View>
        </Step>
        <Step number={2} title="Connect it" text={app.connect}>
          {renderCode(app)}
        </Step>
        <Step number={3} title="Start sharing" text={app.start} />
      </ListCard>
    </>
  );
}
