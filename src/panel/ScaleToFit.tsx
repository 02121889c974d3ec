import {type ReactNode, useEffect, useMemo, useState} from 'react';
import {type LayoutRectangle, type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {Deferred} from '../components/Deferred';

/** `left` and `top` locate the scaled content in the parent of the `ScaleToFit`. */
export interface Fit {
  scale: number;
  left: number;
  top: number;
}

interface ScaleToFitProps {
  children: ReactNode;
  /** Must give the view a size that does not depend on its children. */
  style?: StyleProp<ViewStyle>;
  /** Must be stable. */
  onFit?(fit: Fit): void;
}

function computeFit(frame: LayoutRectangle, content: LayoutRectangle): Fit {
  const scale = Math.min(frame.width / content.width, frame.height / content.height, 1);
  return {
    scale,
    left: frame.x + (frame.width - content.width * scale) / 2,
    top: frame.y + (frame.height - content.height * scale) / 2,
  };
}

/** Lays `children` out at their own size, then centers them and shrinks them to fit. */
export function ScaleToFit({children, style, onFit}: ScaleToFitProps) {
  const [frame, setFrame] = useState<LayoutRectangle | null>(null);
  const [content, setContent] = useState<LayoutRectangle | null>(null);
  const fit = useMemo(
    () => (frame && content && content.height > 0 ? computeFit(frame, content) : null),
    [frame, content],
  );

  useEffect(() => {
    if (fit) {
      onFit?.(fit);
    }
  }, [fit, onFit]);

  const placement =
    frame && content && fit
      ? {
          transform: [
            {translateX: (frame.width - content.width) / 2},
            {translateY: (frame.height - content.height) / 2},
            {scale: fit.scale},
          ],
        }
      : styles.unmeasured;
  return (
    <View style={style} onLayout={event => setFrame(event.nativeEvent.layout)}>
      <View
        style={[styles.content, placement]}
        onLayout={event => setContent(event.nativeEvent.layout)}
      >
        <Deferred>{children}</Deferred>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {position: 'absolute', left: 0, top: 0},
  unmeasured: {opacity: 0},
});
