import {useEffect, useEffectEvent, useRef} from 'react';
import type {FlatList} from 'react-native-gesture-handler';
import {useReducedMotion} from '../../../components/useReducedMotion';

/** Keeps about two rows visible above the one scrolled to. */
const TOP_MARGIN = 120;

/** Returns the list props that bring the row at `rowIndex` into view. An index of -1 is no row. */
export function useScrollToRow<Row>(rowIndex: number) {
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList<Row>>(null);
  const visibleIndexes = useRef<(number | undefined)[]>([]);
  const isScrollPending = useRef(false);

  function scrollIfPending() {
    if (isScrollPending.current) {
      isScrollPending.current = false;
      listRef.current?.scrollToIndex({
        index: rowIndex,
        viewOffset: TOP_MARGIN,
        animated: !isMotionReduced,
      });
    }
  }

  const handleRowChange = useEffectEvent((index: number) => {
    isScrollPending.current = index >= 0 && !visibleIndexes.current.includes(index);
    scrollIfPending();
  });
  useEffect(() => handleRowChange(rowIndex), [rowIndex]);

  return {
    ref: listRef,
    onViewableItemsChanged({viewableItems}: {viewableItems: {index?: number}[]}) {
      visibleIndexes.current = viewableItems.map(({index}) => index);
    },
    // A row that is not mounted yet has no offset. Scrolling toward it mounts more rows, and the
    // larger content starts the next attempt.
    onScrollToIndexFailed({averageItemLength}: {averageItemLength: number}) {
      isScrollPending.current = true;
      listRef.current?.scrollToOffset({offset: averageItemLength * rowIndex, animated: false});
    },
    onContentSizeChange: scrollIfPending,
  };
}
