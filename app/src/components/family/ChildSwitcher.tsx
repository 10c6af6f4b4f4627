import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Avatar, Chip, EmptyState } from '@/components/common';
import { selectChild, useFamily, useSelectedChild } from '@/hooks/useFamily';

/** How much of the row stays in sight before the chosen child. */
const LEAD_IN = 96;

/** Chooses the child that every tab shows. With one child there is nothing to choose. */
export function ChildSwitcher() {
  const children = useFamily((family) =>
    family.children.map(({ id, name, color }) => ({ id, name, color })),
  );
  const selectedId = useSelectedChild()?.id ?? '';
  const row = useRef<ScrollView>(null);
  const [starts, setStarts] = useState<Record<string, number>>({});
  const start = starts[selectedId] ?? 0;

  // The choice is often made on another screen, and only this row says whose things are shown.
  useEffect(() => {
    row.current?.scrollTo({ x: Math.max(0, start - LEAD_IN), animated: false });
  }, [start]);

  if (children.length < 2) return null;
  return (
    <ScrollView
      ref={row}
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-5 -my-1 shrink-0 grow-0"
      contentContainerClassName="px-5 py-1"
    >
      <View role="radiogroup" aria-label="Child" className="flex-row gap-2">
        {children.map(({ id, name, color }) => (
          <View
            key={id}
            className="max-w-[150px]"
            onLayout={({ nativeEvent: { layout } }) =>
              setStarts((known) => ({ ...known, [id]: layout.x }))
            }
          >
            <Chip
              label={name}
              color={color}
              leading={<Avatar name={name} color={color} size={28} />}
              selected={id === selectedId}
              onPress={() => selectChild(id)}
            />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

export function NoChildren() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="happy"
      title="Add a child first"
      text="Then you can give them tasks, and see how each week goes."
      action={{
        label: 'Add child',
        edits: true,
        onPress: () => navigation.navigate('ChildEditor'),
      }}
    />
  );
}
