import {useState} from 'react';
import {type LayoutChangeEvent, StyleSheet, View} from 'react-native';
import type {Theme} from '../../domain/theme';
import {ThemeThumbnail} from '../themes/ThemeThumbnail';

const SIZE_RATIO = 0.36;
/** In a narrower frame the collage is less high than the frame, so that it keeps its sides. */
const MIN_ASPECT_RATIO = 1.5;

/** `x` and `y` are fractions of the collage's height, measured from its center. */
const PLACEMENTS = [
  {x: -0.5, y: -0.21, rotate: '-12deg'},
  {x: 0.5, y: -0.19, rotate: '10deg'},
  {x: -0.52, y: 0.23, rotate: '7deg'},
  {x: 0.52, y: 0.24, rotate: '-9deg'},
];

/** Tilted thumbnails on both sides of the panel preview. */
export function ThemeCollage({themes}: {themes: readonly Theme[]}) {
  const [height, setHeight] = useState(0);

  function fitFrame({nativeEvent: {layout}}: LayoutChangeEvent) {
    setHeight(Math.min(layout.height, layout.width / MIN_ASPECT_RATIO));
  }

  return (
    <View onLayout={fitFrame} style={[StyleSheet.absoluteFill, styles.collage]}>
      {height > 0 &&
        PLACEMENTS.map(({x, y, rotate}, index) => {
          const theme = themes[index];
          const transform = [{translateX: x * height}, {translateY: y * height}, {rotate}];
          return (
            theme && (
              <View key={rotate} style={[styles.card, {transform}]}>
                <ThemeThumbnail theme={theme} size={Math.round(height * SIZE_RATIO)} />
              </View>
            )
          );
        })}
    </View>
  );
}

const styles = StyleSheet.create({
  collage: {alignItems: 'center', justifyContent: 'center'},
  card: {position: 'absolute', borderRadius: 12, boxShadow: '0 6px 18px rgba(0, 0, 0, 0.3)'},
});
