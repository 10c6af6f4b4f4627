import { FlatList, type FlatListProps } from 'react-native';

/**
 * FlashList's recycling would scramble the order in which a keyboard and a screen reader meet the
 * rows. The tab stop lets a keyboard scroll a list that holds only text.
 */
export function LongList<Item>(props: FlatListProps<Item>) {
  return <FlatList {...props} tabIndex={0} windowSize={5} />;
}
