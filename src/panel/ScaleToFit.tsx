import {type ReactNode, useState} from 'react';
import {type LayoutRectangle, type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

interface ScaleToFitProps {
  children: ReactNode;
  /** Must give the view a size that does not depend on its children. */
  style?: StyleProp<ViewStyle>;
}

/** Lays `children` out at their own size, then centers them and shrinks them to fit. */
export function ScaleToFit({children, style}: ScaleToFitProps) {
  const [frame, setFrame] = useState<LayoutRectangle | null>(null);
  const [content, setContent] = useState<LayoutRectangle | null>(null);
  const placement =
    frame && content && content.height > 0
      ? {
          transform: [
            {translateX: (frame.width - content.width) / 2},
            {translateY: (frame.height - content.height) / 2},
            {scale: Math.min(frame.width / content.width, frame.height / content.height, 1)},
          ],
        }
      : styles.unmeasured;
  return (
    <View style={style} onLayout={event => setFrame(event.nativeEvent.layout)}>
      <View
        style={[styles.content, placement]}
        onLayout={event => setContent(event.nativeEvent.layout)}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {position: 'absolute', left: 0, top: 0},
  unmeasured: {opacity: 0},
});
