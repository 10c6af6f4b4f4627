import { useRef } from 'react';
import { View } from 'react-native';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { haptic } from '@/utils/haptics';
import { SWIPE_DISTANCE, SwipeAction, type SwipeRowProps } from './SwipeAction';

/** A row that runs an action when swiped. A swipe is a shortcut: offer a button as well. */
export function SwipeRow({ left, right, children }: SwipeRowProps) {
  const row = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={row}
      overshootLeft={false}
      overshootRight={false}
      leftThreshold={SWIPE_DISTANCE * 0.8}
      rightThreshold={SWIPE_DISTANCE * 0.8}
      renderLeftActions={left && (() => <SwipeAction {...left} />)}
      renderRightActions={right && (() => <SwipeAction {...right} />)}
      onSwipeableWillOpen={(direction) => {
        row.current?.close();
        haptic('tap');
        (direction === SwipeDirection.RIGHT ? left : right)?.onPress();
      }}
    >
      <View className="bg-card">{children}</View>
    </Swipeable>
  );
}
