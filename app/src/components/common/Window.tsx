import { useEffect, useId } from 'react';
import { Modal, type ModalProps } from 'react-native';
import { create } from 'zustand';

/** The open windows, topmost last. */
const useWindows = create<{ ids: string[] }>(() => ({ ids: [] }));

/** A modal over the whole screen. While another covers it, a screen reader skips it. */
export function Window(props: ModalProps) {
  const id = useId();
  const covered = useWindows(({ ids }) => ids.slice(0, -1).includes(id));
  useEffect(() => {
    useWindows.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useWindows.setState(({ ids }) => ({ ids: ids.filter((one) => one !== id) }));
  }, [id]);
  return <Modal statusBarTranslucent navigationBarTranslucent aria-hidden={covered} {...props} />;
}
