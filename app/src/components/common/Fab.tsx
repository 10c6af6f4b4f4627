import { SHADOWS } from '@/constants/tokens';
import { useColors } from '@/hooks/useColors';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import type { Action } from './types';
import { useLockable } from './useLockable';

/** A screen's main action as a floating round button. Pass it to Screen's `fab`. */
export function Fab(action: Action) {
  const { label, icon = 'add', ...press } = useLockable({ ...action, edits: true });
  return (
    <Touchable
      aria-label={label}
      {...press}
      className="h-[58px] w-[58px] items-center justify-center rounded-full bg-brand-fill"
      style={SHADOWS.floating}
    >
      <Icon name={icon} size={30} color={useColors().brand.on} />
    </Touchable>
  );
}
