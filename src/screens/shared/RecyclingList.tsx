import {FlashList, type FlashListProps} from '@shopify/flash-list';

/** By default the list keeps its first visible row in view, which hides a new row above it. */
const SCROLL_ANCHORING = {disabled: true};

/** By default the list fills its viewport two rows per commit, and renders itself for each. */
const FIRST_DRAW = {initialDrawBatchSize: 16};

export function RecyclingList<Item>(props: FlashListProps<Item>) {
  return (
    <FlashList
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      overrideProps={FIRST_DRAW}
      {...props}
    />
  );
}
