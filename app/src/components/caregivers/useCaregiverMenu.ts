import type { Caregiver } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { choose } from '@/components/common';
import { confirmed } from '@/components/editor/confirmed';
import { useApiCall, useFamily } from '@/hooks/data';

/** What the viewer can do about one caregiver. Returns the function that offers it. */
export function useCaregiverMenu({ id, displayName: name }: Caregiver) {
  const navigation = useNavigation();
  const me = useFamily((family) => ({ id: family.me.id, role: family.me.role }));
  const handing = useApiCall('handOverOwnership');
  const removing = useApiCall('removeCaregiver');

  const handOver = () =>
    confirmed(
      {
        title: `Make ${name} the owner?`,
        message: `Only the owner removes caregivers, deletes children and subscribes. You stay a caregiver, and only ${name} can hand it back.`,
        confirmLabel: 'Make owner',
      },
      () => handing.run({ id }),
      `${name} is now the owner`,
    );

  const remove = () =>
    confirmed(
      {
        title: `Remove ${name}?`,
        message: `${name} loses access at once, and their name stays in the history. Any codes and care apps that they set up stop working, and a subscription that they pay for leaves with them.`,
        confirmLabel: 'Remove',
        danger: true,
      },
      () => removing.run({ id }),
      `${name} was removed`,
    );

  const seeActivity = () => navigation.navigate('Activity', { caregiverId: id });
  const rename = () => navigation.navigate('YourName');
  const forSelf = [{ value: rename, label: 'Change your name', icon: 'pencil' }] as const;
  const forOwner = [
    { value: handOver, label: 'Make owner', icon: 'ribbon' },
    { value: remove, label: 'Remove from family', icon: 'person-remove', danger: true },
  ] as const;
  const more = id === me.id ? forSelf : me.role === 'owner' ? forOwner : [];

  return async () => {
    const action = await choose<() => unknown>({
      title: name,
      options: [{ value: seeActivity, label: 'See activity', icon: 'time' }, ...more],
    });
    await action?.();
  };
}
