import { useContext } from 'react';
import { SHADOWS } from '@/constants/tokens';
import { useColors } from '@/hooks/useColors';
import { Icon } from './Icon';
import { UnlockContext } from './screenContext';
import { Touchable } from './Touchable';
import type { Action } from './types';

/** A screen's main action as a floating round button. Pass it to Screen's `fab`. */
export function Fab({ label, icon = 'add', onPress }: Action) {
  const unlock = useContext(UnlockContext);
  return (
    <Touchable
      aria-label={unlock ? `${label}, needs a subscription` : label}
      onPress={unlock ?? onPress}
      className="h-[58px] w-[58px] items-center justify-center rounded-full bg-brand-fill"
      style={SHADOWS.floating}
    >
      <Icon name={unlock ? 'lock-closed' : icon} size={30} color={useColors().brand.on} />
    </Touchable>
  );
}
