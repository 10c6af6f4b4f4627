import { type ReactElement, type ReactNode, useContext } from 'react';
import { Platform, SectionList, View } from 'react-native';
import { GUTTER } from '@/constants/tokens';
import { BottomClearanceContext } from '@/hooks/useLayout';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { CardPart } from './Card';

export interface CardOfRows<Row> {
  key: string;
  /** Drawn above the card, also when there are no rows. */
  heading?: ReactNode;
  data: readonly Row[];
}

interface CardListProps<Row> {
  cards: CardOfRows<Row>[];
  renderRow: (row: Row) => ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
  onRefresh?: () => unknown;
}

const idOf = ({ id }: { id: string }) => id;

const renderHeading = ({ section }: { section: { heading?: ReactNode } }) =>
  section.heading ? <View className="gap-2 pb-2.5 pt-4">{section.heading}</View> : null;

/**
 * The body of a Screen with `scroll={false}`, as cards of rows of which only those near the screen
 * are drawn. Not a FlashList: its recycling would part headings from their rows for a screen reader.
 */
export function CardList<Row extends { id: string }>(props: CardListProps<Row>) {
  const { cards, renderRow, header, footer } = props;
  const paddingBottom = useContext(BottomClearanceContext);
  const refreshControl = usePullToRefresh(props.onRefresh);
  return (
    <SectionList<Row, CardOfRows<Row>>
      sections={cards}
      keyExtractor={idOf}
      renderSectionHeader={renderHeading}
      renderItem={({ item, index, section }) => (
        <CardPart first={index === 0} last={index === section.data.length - 1}>
          {renderRow(item)}
        </CardPart>
      )}
      ListHeaderComponent={<View className="gap-4 pt-2">{header}</View>}
      ListFooterComponent={<View className="gap-4 pt-4">{footer}</View>}
      stickySectionHeadersEnabled={false}
      initialNumToRender={16}
      windowSize={3}
      // Lets a keyboard scroll a page that holds only text.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
    />
  );
}
