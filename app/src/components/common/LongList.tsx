import { FlashList, type FlashListProps } from '@shopify/flash-list';

export function LongList<Item>(props: FlashListProps<Item>) {
  // Otherwise a new first item would arrive out of sight.
  return <FlashList {...props} maintainVisibleContentPosition={{ disabled: true }} />;
}
