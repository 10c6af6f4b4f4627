import { Button, type ButtonProps } from '@/components/common';
import { useUnsentCount } from '@/hooks/useSync';
import { session } from '@/stores/session';
import { confirm } from '@/stores/sheetStore';
import { showError } from '@/stores/toastStore';
import { plural } from '@/utils/text';

const confirmUnsent = (count: number) =>
  confirm({
    title: `Sign out with ${plural(count, 'unsent change')}?`,
    message:
      'Unsent changes stay on this device. Your family won’t see them until you sign in here again.',
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
    danger: true,
  });

export function SignOutButton(look: Pick<ButtonProps, 'variant' | 'size'>) {
  const unsent = useUnsentCount();

  async function signOut() {
    if (unsent > 0 && !(await confirmUnsent(unsent))) return;
    await session.signOut().catch(showError);
  }

  return (
    <Button label="Sign out" icon="log-out-outline" tone="danger" onPress={signOut} {...look} />
  );
}
