import { createContext, type ReactNode, useContext, useEffect, useId, useState } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { create } from 'zustand';
import { useSettled } from '@/hooks/useSettled';

/** The open windows, topmost last. */
const useWindows = create<{ ids: string[] }>(() => ({ ids: [] }));

const InWindowContext = createContext(false);

/** A cover, as changing `pointerEvents` would make a browser restyle all that is under it. */
function CoverWhileNew() {
  return useSettled() ? null : <View collapsable={false} style={styles.cover} />;
}

interface WindowProps {
  title: string;
  /** Android's back, and Escape. */
  onClose: () => void;
  transparent?: boolean;
  /** It must also cover what the system presents, such as a share sheet. */
  urgent?: boolean;
  children: ReactNode;
}

/**
 * A layer over the whole screen, which takes no tap for its first moment. While another covers it,
 * a screen reader skips it.
 */
export function Window({ title, onClose, transparent, urgent, children }: WindowProps) {
  const id = useId();
  const covered = useWindows(({ ids }) => ids.slice(0, -1).includes(id));
  const nested = useContext(InWindowContext);
  const [overAnother] = useState(() => nested || useWindows.getState().ids.length > 0);
  useEffect(() => {
    useWindows.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useWindows.setState(({ ids }) => ({ ids: ids.filter((one) => one !== id) }));
  }, [id]);

  const content = (
    <InWindowContext value>
      {children}
      <CoverWhileNew />
    </InWindowContext>
  );
  // iOS refuses a modal beside another, and can freeze when two nested ones close together.
  if (Platform.OS === 'ios' && (urgent || overAnother)) {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{content}</FullWindowOverlay>
    );
  }
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      transparent={transparent}
      aria-label={title}
      aria-hidden={covered}
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({ cover: { position: 'absolute', inset: 0, zIndex: 1 } });
