import { useMemo, useState } from 'react';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';
import { commonWords } from '../../constants/commonWords';
import { space, useTheme } from '../../theme';
import Banner from './Banner';
import QueryView from './QueryView';
import Spinner from './Spinner';

const byId = (item) => String(item.id);

/**
 * The list of an infinite query, with pull to refresh and every waiting state. Its rows are each
 * page's `field` (such as 'events'), or `items` when the caller has reshaped them. The remaining
 * props go to FlatList.
 */
export default function PagedList({
  query,
  field,
  items,
  header,
  empty,
  contentContainerStyle,
  ...rest
}) {
  const { colors } = useTheme();
  const [isPulling, setPulling] = useState(false);
  const rows = useMemo(
    () => items ?? query.data?.pages.flatMap((page) => page[field]) ?? [],
    [items, query.data, field],
  );

  async function refresh() {
    setPulling(true);
    await query.refetch();
    setPulling(false);
  }

  function loadMore() {
    if (query.hasNextPage && !query.isFetching && !query.isError) query.fetchNextPage();
  }

  const trouble = query.isFetchNextPageError ? (
    <Banner
      tone="error"
      message={commonWords.moreFailed}
      actionLabel={commonWords.retry}
      onAction={() => query.fetchNextPage()}
    />
  ) : null;

  return (
    <FlatList
      data={rows}
      keyExtractor={byId}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={7}
      maxToRenderPerBatch={4}
      windowSize={9}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      refreshControl={
        <RefreshControl
          refreshing={isPulling && query.fetchStatus === 'fetching'}
          onRefresh={refresh}
          tintColor={colors.accent}
          colors={[colors.accent]}
        />
      }
      ListHeaderComponent={header}
      ListEmptyComponent={<QueryView query={query}>{() => empty ?? null}</QueryView>}
      ListFooterComponent={query.isFetchingNextPage ? <Spinner size="small" /> : trouble}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: space.lg, gap: space.md } });
