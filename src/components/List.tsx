import {FlashList, type FlashListProps} from '@shopify/flash-list';
import type {ReactElement, ReactNode} from 'react';
import {RefreshControl, StyleSheet, View} from 'react-native';

import {useTheme} from '../context/ThemeContext';
import {useAsyncAction} from '../hooks/useAsyncAction';
import {getErrorMessage, isConnectionError} from '../services/requestError';
import {spacing} from '../theme/theme';
import {ADD_BUTTON_INSET, AddButton, type AddButtonProps} from './AddButton';
import {EmptyState, type EmptyStateProps, ErrorState} from './EmptyState';
import {ListCell} from './ListCell';
import {Notice} from './Notice';
import type {QueryStatus} from './QueryState';
import {SkeletonList} from './Skeleton';

const CELL_PADDING = spacing.md / 2;
// FlashList would otherwise keep a new first row scrolled out of view.
const SCROLL_ANCHORING = {disabled: true};

export interface ListProps<Item> extends Pick<
  FlashListProps<Item>,
  'onEndReached' | 'onViewableItemsChanged' | 'stickyHeaderIndices'
> {
  /** Undefined while loading. */
  items: readonly Item[] | undefined;
  /** Provides pull to refresh and the error state. */
  query?: QueryStatus;
  renderItem(item: Item): ReactElement;
  getKey(item: Item): string;
  emptyState: EmptyStateProps;
  addButton?: AddButtonProps;
  header?: ReactNode;
  footer?: ReactNode;
  columnCount?: number;
  rowGap?: number;
  skeletonRowHeight?: number;
  /** Space after the last row, for a bar that floats above the list. */
  bottomPadding?: number;
}

/** A virtualized list or grid that fills its parent. */
export function List<Item>({
  items,
  query,
  renderItem,
  getKey,
  emptyState,
  addButton,
  header,
  footer,
  columnCount = 1,
  rowGap = spacing.md,
  skeletonRowHeight,
  bottomPadding = addButton ? ADD_BUTTON_INSET : 0,
  ...listProps
}: ListProps<Item>): ReactElement {
  const {colors} = useTheme();
  const refresh = useAsyncAction(
    async () => query?.isUninitialized || query?.refetch(),
  );
  const error = query?.isFetching ? undefined : query?.error;
  // The offline banner already explains a connection error.
  const hasRefreshFailed = Boolean(items && error) && !isConnectionError(error);

  function renderPlaceholder(): ReactElement {
    if (items) {
      return <EmptyState {...emptyState} />;
    }
    if (error) {
      return <ErrorState error={error} onRetry={refresh.run} />;
    }
    return (
      <SkeletonList columnCount={columnCount} rowHeight={skeletonRowHeight} />
    );
  }

  return (
    <View style={styles.container}>
      {hasRefreshFailed && (
        <Notice
          tone="error"
          message={getErrorMessage(error)}
          action={{label: 'Try again', onPress: refresh.run}}
        />
      )}
      <View style={styles.list}>
        <FlashList
          {...listProps}
          key={columnCount}
          data={items}
          numColumns={columnCount}
          keyExtractor={getKey}
          CellRendererComponent={ListCell}
          renderItem={({item}) => (
            <View style={[styles.cell, {paddingBottom: rowGap}]}>
              {renderItem(item)}
            </View>
          )}
          ListHeaderComponent={
            header ? <View style={styles.section}>{header}</View> : null
          }
          ListFooterComponent={
            footer ? <View style={styles.section}>{footer}</View> : null
          }
          ListEmptyComponent={
            <View style={styles.cell}>{renderPlaceholder()}</View>
          }
          contentContainerStyle={
            items?.length ? {paddingBottom: bottomPadding} : styles.emptyContent
          }
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          onEndReachedThreshold={1}
          keyboardShouldPersistTaps="handled"
          refreshControl={
            query && (
              <RefreshControl
                refreshing={refresh.isRunning}
                onRefresh={refresh.run}
                tintColor={colors.accentText}
                colors={[colors.accent]}
              />
            )
          }
        />
      </View>
      {addButton && <AddButton {...addButton} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, gap: spacing.md},
  list: {flex: 1, marginHorizontal: -CELL_PADDING},
  cell: {
    flexGrow: 1,
    paddingHorizontal: CELL_PADDING,
    paddingBottom: spacing.md,
  },
  section: {
    gap: spacing.md,
    paddingHorizontal: CELL_PADDING,
    paddingBottom: spacing.md,
  },
  emptyContent: {flexGrow: 1},
});
