import { View } from 'react-native';
import type { Question } from '@/stores/sheetStore';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { ListRow } from './ListRow';
import { SheetFrame } from './SheetFrame';
import { Text } from './Text';

/** The sheet behind `confirm` and `choose`. */
export function QuestionSheet({ question }: { question: Question }) {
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
