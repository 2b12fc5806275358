import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme';
import { Column } from './Layout';
import { StaleBanner } from './OfflineBanner';
import { shownData, SkeletonOrFailure, type Readable } from './QueryView';
import { bodyPadding, usePullToRefresh } from './scrolling';

interface Props<Item> {
  /** From `useList`, or any query whose data is the whole list. */
  query: Readable<Item[]> & {
    hasNextPage?: boolean;
    fetchNextPage?: (options: { cancelRefetch: boolean }) => unknown;
  };
  renderItem: (item: Item) => ReactElement;
  /** For a list of unlike rows, so that a row is recycled only into one of its kind. */
  kindOf?: (item: Item) => string;
  empty: ReactElement | null;
  /** Scrolls away with the list. */
  header?: ReactNode;
}

const Gap = () => <View style={styles.gap} />;

/** Rows are recycled: a row that holds state needs a `key` on the part that holds it. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  kindOf,
  empty,
  header,
}: Props<Item>) {
  const items = shownData(query);
  const pull = usePullToRefresh(query.refetch);

  return (
    <FlashList
      {...pull}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderItem(item)}
      getItemType={kindOf}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={
        <Column gap="margin" style={header || query.error ? styles.header : undefined}>
          {items && <StaleBanner error={query.error} />}
          {header}
        </Column>
      }
      ListEmptyComponent={items ? empty : <SkeletonOrFailure query={query} />}
      ListFooterComponent={
        query.hasNextPage && !query.error ? (
          <ActivityIndicator color={colors.navy} style={styles.more} />
        ) : null
      }
      onEndReached={() => query.hasNextPage && query.fetchNextPage?.({ cancelRefetch: false })}
      onEndReachedThreshold={1}
      // By default FlashList holds the scroll position, which hides a row that arrives at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={bodyPadding}
    />
  );
}

const styles = StyleSheet.create({
  gap: { height: space.gap },
  header: { paddingBottom: space.gap },
  more: { padding: space.margin },
});
