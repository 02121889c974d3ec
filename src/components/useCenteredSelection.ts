import {type ComponentRef, useCallback, useEffect, useRef} from 'react';
import type {LayoutChangeEvent, ScrollView} from 'react-native';
import {useReducedMotion} from './useReducedMotion';

/** Keeps the item with `selectedKey` in the middle of a horizontal scroll view, without a render. */
export function useCenteredSelection(selectedKey: string | null) {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const viewportWidth = useRef(0);
  const itemCenters = useRef(new Map<string | null, number>());
  // A layout event can reach the handler of an earlier render.
  const latestKey = useRef(selectedKey);

  const centerSelection = useCallback((animated: boolean) => {
    const center = itemCenters.current.get(latestKey.current);
    if (center !== undefined && viewportWidth.current > 0) {
      const x = Math.max(0, center - viewportWidth.current / 2);
      scrollViewRef.current?.scrollTo({x, animated});
    }
  }, []);

  useEffect(() => {
    latestKey.current = selectedKey;
    centerSelection(!isMotionReduced);
  }, [selectedKey, centerSelection, isMotionReduced]);

  return {
    scrollViewRef,
    onViewportLayout({nativeEvent: {layout}}: LayoutChangeEvent) {
      viewportWidth.current = layout.width;
      centerSelection(false);
    },
    onItemLayout(key: string, {nativeEvent: {layout}}: LayoutChangeEvent) {
      const isFirstLayout = !itemCenters.current.has(key);
      itemCenters.current.set(key, layout.x + layout.width / 2);
      if (key === latestKey.current && isFirstLayout) {
        centerSelection(false);
      }
    },
  };
}
