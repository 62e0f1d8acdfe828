import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { usePage } from '../../hooks/usePage';
import { space } from '../../styles/tokens';
import Empty from './Empty';
import Loaded from './Loaded';
import Screen from './Screen';
import Skeleton from './Skeleton';
import Stack from './Stack';

const Gap = () => <View style={styles.gap} />;
const keyOf = item => item.id;
const KEEP_TOP = { disabled: true };

/**
 * A Screen that is one recycled, endless list, from a `useApiList` query. `header` scrolls with it,
 * `empty` is an Empty's props, and `items` replaces the query's own, as to add unsent rows.
 */
const ListScreen = ({ query, items = query.items, renderItem, header, empty, ...screen }) => {
  const { padding, refreshControl } = usePage();
  const more = () => query.hasNextPage && !query.isFetching && query.fetchNextPage();
  return (
    <Screen query={query} scroll={false} {...screen}>
      <FlashList
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => renderItem(item, index)}
        ItemSeparatorComponent={Gap}
        ListHeaderComponent={header && <Stack style={styles.header}>{header}</Stack>}
        ListEmptyComponent={<Loaded query={query}>{() => empty && <Empty {...empty} />}</Loaded>}
        ListFooterComponent={
          query.isFetchingNextPage ? (
            <View style={styles.more}>
              <Skeleton rows={1} />
            </View>
          ) : null
        }
        onEndReached={more}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={KEEP_TOP}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={padding}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  gap: { height: 10 },
  header: { paddingBottom: space.lg },
  more: { paddingTop: 10 },
});

export default ListScreen;
