import type { Route, SortOrder } from '@twinrail/planner';
import { useEffect, useRef, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

/** How many of the routes that "Earlier trains" adds are scrolled into view. */
const REVEALED_ROUTE_COUNT = 3;

interface ListPositionProps<Item> extends Pick<
  FlatListProps<Item>,
  'onContentSizeChange' | 'onScrollToIndexFailed'
> {
  ref: RefObject<FlatList<Item> | null>;
}

/**
 * Opens a list at its top or its end, returns to the top when the sort order changes, and reveals
 * earlier routes when they are added. `routes` is in departure order.
 */
export function useListPosition<Item>(
  routes: readonly Route[],
  sortOrder: SortOrder,
  opensAtEnd: boolean,
): ListPositionProps<Item> {
  const listRef = useRef<FlatList<Item>>(null);
  const hasOpenedRef = useRef(false);
  const pendingOffsetRef = useRef<number | null>(null);
  const firstKeyRef = useRef(routes[0]?.key);

  useEffect(() => {
    if (hasOpenedRef.current) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [sortOrder]);

  useEffect(() => {
    const addedCount = routes.findIndex((route) => route.key === firstKeyRef.current);
    firstKeyRef.current = routes[0]?.key;
    if (addedCount <= 0) return;

    const isChronological = sortOrder === 'departure' || sortOrder === 'arrival';
    const index = isChronological ? Math.max(0, addedCount - REVEALED_ROUTE_COUNT) : 0;
    listRef.current?.scrollToIndex({ index, animated: false });
  }, [routes, sortOrder]);

  return {
    ref: listRef,
    onContentSizeChange(_width, height) {
      const offset = opensAtEnd && !hasOpenedRef.current ? height : pendingOffsetRef.current;
      hasOpenedRef.current = true;
      if (offset === null) return;

      listRef.current?.scrollToOffset({ offset, animated: false });
      if (height >= offset) pendingOffsetRef.current = null;
    },
    // The content ends at the last measured item, so it reaches `index` in several steps.
    onScrollToIndexFailed({ index, averageItemLength }) {
      pendingOffsetRef.current = index * averageItemLength;
      listRef.current?.scrollToOffset({ offset: pendingOffsetRef.current, animated: false });
    },
  };
}
