import { useSheetStore } from '@/stores/sheetStore';
import { Confetti } from './Confetti';
import { QuestionSheet } from './QuestionSheet';
import { ToastHost } from './ToastHost';

/**
 * Shows what `toast`, `celebrate`, `confirm` and `choose` ask for. The app has one and each open
 * sheet another. Only the topmost draws, as iOS presents a modal only from inside the last one.
 */
export function Overlays({ layer }: { layer?: string }) {
  const isTopmost = useSheetStore((state) => state.layers.at(-1) === layer);
  const question = useSheetStore((state) => state.question);
  if (!isTopmost) return null;
  return (
    <>
      <Confetti />
      <ToastHost atTop={layer !== undefined} />
      {question && <QuestionSheet question={question} />}
    </>
  );
}
