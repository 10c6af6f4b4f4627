import { IconCircle, ListCard, ListRow, Section, Button } from '@/components/common';
import { copyText } from '@/components/common/CodeDisplay';
import { useSession } from '@/stores/session';

export function PairChildSteps({ name }: { name: string }) {
  const server = useSession((state) => state.serverAddress);
  const address = `${server}/child`;

  return (
    <Section title={`On ${name}’s device`}>
      <ListCard>
        <ListRow
          title="Open the child app"
          subtitle={address}
          leading={<IconCircle icon="phone-portrait-outline" tone="info" />}
          action={
            <Button
              label="Copy"
              aria-label="Copy the child app’s address"
              variant="ghost"
              size="small"
              onPress={() => copyText(address, 'Address copied')}
            />
          }
        />
        <ListRow
          title="Enter the code"
          subtitle="It works once. No account is needed."
          leading={<IconCircle icon="keypad-outline" tone="info" />}
        />
      </ListCard>
    </Section>
  );
}
