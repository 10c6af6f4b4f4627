import { useCallback, useRef } from 'react';
import { Platform, ScrollView, type ScrollViewProps, View } from 'react-native';
import { RevealContext } from '@/hooks/useLayout';

const MARGIN = 16;
const isWeb = Platform.OS === 'web';

/** The scrolling body of a screen or a sheet. */
export function Scroller({ grow = true, ...props }: ScrollViewProps & { grow?: boolean }) {
  const frame = useRef<View>(null);
  const scroll = useRef<ScrollView>(null);
  const offset = useRef(0);
  const target = useRef<View | null>(null);

  const reveal = useCallback((view: View | null) => {
    target.current = view;
    frame.current?.measureInWindow((_x, frameTop, _width, frameHeight) =>
      view?.measureInWindow((_x, top, _width, height) => {
        const roomAbove = top - MARGIN - frameTop;
        const hiddenBelow = top + height + MARGIN - frameTop - frameHeight;
        const distance = Math.min(roomAbove, Math.max(0, hiddenBelow));
        if (distance !== 0)
          scroll.current?.scrollTo({ y: Math.max(0, offset.current + distance), animated: !isWeb });
      }),
    );
  }, []);

  return (
    <View
      ref={frame}
      className={grow ? 'flex-1' : 'shrink'}
      onLayout={() => reveal(target.current)}
    >
      <RevealContext value={reveal}>
        <ScrollView
          ref={scroll}
          // Lets a keyboard scroll a page that holds only text.
          tabIndex={isWeb ? 0 : undefined}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
          scrollEventThrottle={32}
          onScroll={(event) => {
            offset.current = event.nativeEvent.contentOffset.y;
          }}
          {...props}
        />
      </RevealContext>
    </View>
  );
}
