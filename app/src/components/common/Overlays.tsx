import { useEffect } from 'react';
import { View } from 'react-native';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { useReducedMotion } from '@/hooks/useMotion';
import { type Question, useSheetStore } from '@/stores/sheetStore';
import { useToastStore } from '@/stores/toastStore';
import { BURST_MS } from '@/utils/confetti';
import { Burst } from './Burst';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { ListRow } from './ListRow';
import { SheetFrame } from './SheetFrame';
import { Text } from './Text';
import { ToastHost } from './ToastHost';

/** Draws what `celebrate()` asks for, unless motion is reduced. */
function Confetti() {
  const celebration = useAfterPaint(useToastStore((state) => state.celebration));
  const reduced = useReducedMotion();
  useEffect(() => {
    if (celebration === null) return;
    const timer = setTimeout(() => useToastStore.setState({ celebration: null }), BURST_MS);
    return () => clearTimeout(timer);
  }, [celebration]);
  return celebration === null || reduced ? null : <Burst key={celebration} />;
}

/** The sheet behind `confirm` and `choose`. */
function QuestionSheet({ question }: { question: Question }) {
  const { title, answer } = question;
  const cancel = () => answer(null);
  const message = question.message ? <Text tone="muted">{question.message}</Text> : null;

  if ('options' in question) {
    return (
      <SheetFrame title={title} onClose={cancel}>
        {message}
        <View className="-mx-4">
          {question.options.map(({ label, hint, icon, danger, selected }, index) => (
            <ListRow
              key={index}
              title={label}
              titleTone={danger ? 'danger' : 'ink'}
              subtitle={hint}
              leading={icon && <IconCircle icon={icon} tone={danger ? 'danger' : 'brand'} />}
              trailing={selected && <Icon name="checkmark" tone="brand" label="Selected" />}
              chevron={false}
              onPress={() => answer(index)}
            />
          ))}
        </View>
      </SheetFrame>
    );
  }

  const { confirmLabel, cancelLabel = 'Cancel', danger } = question;
  const buttons = (
    <>
      <Button
        label={confirmLabel}
        variant={danger ? 'danger' : 'primary'}
        onPress={() => answer(0)}
      />
      <Button label={cancelLabel} variant="secondary" tone="neutral" onPress={cancel} />
    </>
  );
  return (
    <SheetFrame title={title} onClose={cancel} footer={buttons}>
      {message}
    </SheetFrame>
  );
}

/**
 * Shows what `toast`, `celebrate`, `confirm` and `choose` ask for. The app has one and each open
 * sheet another. Only the topmost draws, as a sheet covers all that is outside it.
 */
export function Overlays({ layer }: { layer?: string }) {
  const isTopmost = useSheetStore((state) => state.layers.at(-1) === layer);
  const question = useSheetStore((state) => state.question);
  if (!isTopmost) return null;
  return (
    <>
      <Confetti />
      <ToastHost atTop={layer !== undefined} />
      {question && <QuestionSheet key={question.title} question={question} />}
    </>
  );
}
