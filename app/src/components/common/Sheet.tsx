import { useEffect, useId } from 'react';
import { useScreenInView } from '@/hooks/useScreenStore';
import { useSheetStore } from '@/stores/sheetStore';
import { Overlays } from './Overlays';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';

function OpenSheet(props: SheetFrameProps) {
  const layer = useId();
  useEffect(() => {
    useSheetStore.setState(({ layers }) => ({ layers: [...layers, layer] }));
    return () =>
      useSheetStore.setState(({ layers }) => ({ layers: layers.filter((id) => id !== layer) }));
  }, [layer]);
  return <SheetFrame {...props} overlay={<Overlays layer={layer} />} />;
}

/** A bottom sheet. Its cross, the backdrop, Escape and Android's back all call `onClose`. */
export function Sheet({ visible = true, ...props }: SheetFrameProps & { visible?: boolean }) {
  // A sheet is drawn over the whole app, so it steps aside while its own screen is covered.
  const inView = useScreenInView();
  return visible && inView ? <OpenSheet {...props} /> : null;
}
