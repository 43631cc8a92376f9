import type { SortOrder } from '@twinrail/planner';
import { useEffect, useRef, type RefObject } from 'react';
import type { FlatList } from 'react-native';

interface ListPosition<Item> {
  listProps: {
    ref: RefObject<FlatList<Item> | null>;
    onContentSizeChange: (width: number, height: number) => void;
  };
  scrollToTop: () => void;
}

/** Opens a list at its top or its end, and returns to the top when the sort order changes. */
export function useListPosition<Item>(
  opensAtEnd: boolean,
  sortOrder: SortOrder,
): ListPosition<Item> {
  const listRef = useRef<FlatList<Item>>(null);
  const hasOpenedRef = useRef(false);

  useEffect(() => {
    if (hasOpenedRef.current) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [sortOrder]);

  return {
    listProps: {
      ref: listRef,
      onContentSizeChange(_width, height) {
        if (opensAtEnd && !hasOpenedRef.current)
          listRef.current?.scrollToOffset({ offset: height, animated: false });
        hasOpenedRef.current = true;
      },
    },
    scrollToTop: () => listRef.current?.scrollToOffset({ offset: 0, animated: false }),
  };
}
