import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {PanelPreview} from '../../panel/PanelPreview';
import {useActiveTheme} from '../../services/activeTheme';
import {useData} from '../../services/hooks';
import {RADIUS} from '../../theme/dimensions';

/** The user's panel, with the handle on the edge that opens it. `style` gives it its size. */
export function PanelMiniature({style}: {style: StyleProp<ViewStyle>}) {
  const theme = useActiveTheme();
  const side = useData(({handle}) => handle.side);

  return (
    <PanelPreview
      theme={theme}
      style={[styles.preview, style]}
      backdrop={<View style={[styles.handle, styles[side]]} />}
    />
  );
}

const styles = StyleSheet.create({
  preview: {borderRadius: RADIUS.md},
  handle: {
    position: 'absolute',
    top: '28%',
    width: 3,
    height: '18%',
    borderRadius: RADIUS.pill,
    backgroundColor: 'rgba(255, 255, 255, 0.85)',
  },
  left: {left: 2},
  right: {right: 2},
});
