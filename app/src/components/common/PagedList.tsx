import { type ReactElement, type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { GUTTER } from '@/constants/tokens';
import { BottomClearanceContext } from '@/hooks/useLayout';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { CardPart } from './Card';
import { ErrorState } from './EmptyState';
import { LongList } from './LongList';
import { SkeletonList, Spinner } from './Skeleton';

interface PagedListProps<T> {
  items: readonly T[];
  keyOf: (item: T) => string;
  renderItem: (item: T, index: number) => ReactElement;
  empty: ReactElement;
  header?: ReactNode;
  /** True joins the rows into one card. False leaves each item to draw its own. */
  grouped?: boolean;
  /** A skeleton while there are no items, and a spinner under them once there are. */
  loading?: boolean;
  /** Given after a failure: shows the error, with this as its Retry. */
  onRetry?: () => void;
  onEndReached?: () => void;
  onRefresh?: () => unknown;
}

/** A long list that draws only what is in sight, for a Screen with `scroll={false}`. */
export function PagedList<T>({
  items,
  keyOf,
  renderItem,
  empty,
  header,
  grouped = true,
  loading,
  onRetry,
  onEndReached,
  onRefresh,
}: PagedListProps<T>) {
  const paddingBottom = useContext(BottomClearanceContext);
  const refreshControl = usePullToRefresh(onRefresh);
  const hasItems = items.length > 0;
  const waiting = loading && (hasItems ? <Spinner /> : <SkeletonList />);
  const failure = onRetry && <ErrorState onRetry={onRetry} compact={hasItems} />;
  return (
    <LongList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) =>
        grouped ? (
          <CardPart first={index === 0} last={index === items.length - 1}>
            {renderItem(item, index)}
          </CardPart>
        ) : (
          <View className="pb-3">{renderItem(item, index)}</View>
        )
      }
      ListHeaderComponent={header ? <View className="gap-4 pb-3">{header}</View> : null}
      ListFooterComponent={waiting || failure || (hasItems ? null : empty)}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom }}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onEndReached={loading || onRetry ? undefined : onEndReached}
      onEndReachedThreshold={0.6}
    />
  );
}
