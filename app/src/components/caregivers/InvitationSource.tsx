import { openURL } from 'expo-linking';
import { serverAddress } from '@/api/serverAddress';
import { Banner, Button } from '@/components/common';
import { showError } from '@/components/sync/showError';
import { canChooseServer, session, useSession } from '@/stores/session';
import { appLink } from './invitationLinks';

/** In a browser, offers the phone app. On a phone, says when the link is from another server. */
export function InvitationSource({ code, server }: { code: string; server?: string }) {
  const address = useSession((state) => state.serverAddress);
  const signedOut = useSession(({ stage }) => stage === 'signedOut');

  if (!canChooseServer) {
    return code ? (
      <Button
        label="Open in the phone app"
        icon="phone-portrait-outline"
        variant="ghost"
        size="small"
        onPress={() => void openURL(appLink(address, code)).catch(showError)}
      />
    ) : null;
  }

  const source = serverAddress.safeParse(server).data;
  if (!source || source === address) return null;
  // Never switched unasked: the next thing that the person types is their password.
  const action = {
    label: 'Use that server',
    onPress: () => void session.setServerAddress(source).catch(showError),
  };
  return (
    <Banner
      tone="points"
      title={`This invitation is from ${source}`}
      text={
        signedOut
          ? 'Switch to it only if you know who sent the link.'
          : `You are signed in to ${address}. Sign out, then open the link again.`
      }
      action={signedOut ? action : undefined}
    />
  );
}
