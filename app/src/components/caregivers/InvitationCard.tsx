import type { Invitation } from '@chores/core';
import Constants from 'expo-constants';
import { Share, View } from 'react-native';
import { isLoopback } from '@/api/serverAddress';
import { Banner, Button, Card, CodeDisplay, copyText, IconCircle, Text } from '@/components/common';
import { useFamily, usePublicAddress } from '@/hooks/useFamily';
import { useCountdown } from '@/hooks/useTime';

/** Opens the parent app in any browser. Null where the address would lead nobody else there. */
const webLink = (server: string, code: string): string | null =>
  isLoopback(server) ? null : `${server}/app/join?code=${code}`;

async function shareInvitation(familyName: string, link: string | null, code: string) {
  const way = link ? `${link}\nOr enter` : 'enter';
  const message = `Join ${familyName} on ${Constants.expoConfig?.name}: ${way} the code ${code}. It works once.`;
  try {
    await Share.share({ message });
  } catch (error) {
    // Many browsers have no share sheet, and those that do report closing it as an error.
    const closed = error instanceof Error && error.name === 'AbortError';
    if (!closed) await copyText(message, 'Invitation copied. Paste it into a message.');
  }
}

export function InvitationCard({
  code,
  expiresAt,
}: Pick<Invitation, 'expiresAt'> & { code: string }) {
  const familyName = useFamily(({ family }) => family.name);
  const link = webLink(usePublicAddress(), code);
  const { expired, text } = useCountdown(expiresAt);

  return (
    <>
      <Card>
        <View className="items-center gap-3 py-2">
          <IconCircle icon="person-add" tone="info" size={64} />
          <Text variant="heading" center>
            Invite one person to {familyName}
          </Text>
          {/* Letters are wider than a child's digits. */}
          <View className="-mx-2 self-stretch">
            <CodeDisplay code={code} expired={expired} />
          </View>
          <Text variant="caption" center>
            {expired ? 'Expired' : `Expires in ${text}`}
          </Text>
        </View>
      </Card>
      {!expired && (
        <View className="gap-2">
          <Button
            label="Share invitation"
            icon="share-outline"
            onPress={() => shareInvitation(familyName, link, code)}
          />
          {link ? (
            <Button
              label="Copy link"
              icon="link-outline"
              variant="secondary"
              onPress={() => copyText(link, 'Link copied')}
            />
          ) : (
            <Text variant="caption" center>
              There is no link, because the app opens only on this computer so far. Whoever set it
              up can open it to other devices.
            </Text>
          )}
        </View>
      )}
      <Banner
        icon="shield-checkmark"
        text="Whoever uses this can set and approve tasks, and see where your children are. Keep it private."
      />
    </>
  );
}
