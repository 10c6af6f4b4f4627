import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { Window } from '@/components/common/Window';
import { useSheetStore } from '@/stores/sheetStore';

interface AlarmWindowProps {
  title: string;
  /** Android's back, and Escape. */
  onClose: () => void;
  children: ReactNode;
}

/** Covers everything, sheets included. */
export function AlarmWindow({ title, onClose, children }: AlarmWindowProps) {
  // The window that opened last is on top, so this one opens anew whenever a sheet does.
  const sheets = useSheetStore(({ layers, question }) => [...layers, question?.title].join());

  // iOS would refuse a second modal beside an open sheet.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay key={sheets} unstable_accessibilityContainerViewIsModal>
        {children}
      </FullWindowOverlay>
    );
  }
  return (
    <Window key={sheets} aria-label={title} onRequestClose={onClose}>
      {children}
    </Window>
  );
}
