import { copyText, IconButton, IconCircle, ListCard, ListRow, Section } from '@/components/common';
import { isLoopback, usePublicAddress } from '@/hooks/usePublicAddress';

export function PairChildSteps({ name }: { name: string }) {
  const server = usePublicAddress();
  const address = `${server}/child`;

  return (
    <Section title={`On ${name}’s device`}>
      <ListCard>
        <ListRow
          title="Open the child app"
          subtitle={isLoopback(server) ? `${address}\nWorks only on this computer` : address}
          leading={<IconCircle icon="phone-portrait-outline" tone="info" />}
          action={
            <IconButton
              icon="copy-outline"
              tone="brand"
              label="Copy the child app’s address"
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
