import { useState } from 'react';
import { Button, IconCircle, ListCard, ListRow, Section, Text } from '@/components/common';
import { AlarmScreen } from './AlarmScreen';
import { DeliveryNote } from './DeliveryNote';
import { useSiren } from './useSiren';

function TestAlarm({ onStop }: { onStop: () => void }) {
  const trouble = useSiren('test');
  return (
    <AlarmScreen title="Test alarm" trouble={trouble} onClose={onStop}>
      <Text>
        This is how an SOS sounds while the app is open. If you hear nothing, turn up the volume.
      </Text>
      <Button label="Stop the test" variant="danger" onPress={onStop} />
    </AlarmScreen>
  );
}

export function AlarmSection() {
  const [testing, setTesting] = useState(false);
  return (
    <Section title="SOS alarm">
      <ListCard>
        <ListRow
          title="Test the alarm"
          subtitle="Loud, and only on this device"
          leading={<IconCircle icon="volume-high" tone="danger" />}
          onPress={() => setTesting(true)}
        />
      </ListCard>
      <DeliveryNote />
      {testing && <TestAlarm onStop={() => setTesting(false)} />}
    </Section>
  );
}
