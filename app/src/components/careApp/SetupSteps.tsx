import { openURL } from 'expo-linking';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { ListCard, Pill, SegmentedControl, Text, toast } from '@/components/common';
import { CARE_APPS, type CareApp } from './careApps';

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
