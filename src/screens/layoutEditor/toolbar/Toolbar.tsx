import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {Text} from '../../../components/Text';
import {SPACING} from '../../../theme/dimensions';

/** On a narrower screen, six 48 dp targets need part of the gutter. */
const MIN_REGULAR_WIDTH = 328;

interface ToolbarProps {
  caption: string;
  isCaptionEmphasized?: boolean;
  /** Takes the width that `buttons` leave. */
  control: ReactNode;
  buttons: ReactNode;
}

/** Every toolbar has the same height, so that selecting a tile never rescales the canvas. */
export function Toolbar({caption, isCaptionEmphasized = false, control, buttons}: ToolbarProps) {
  const isNarrow = useSafeAreaFrame().width < MIN_REGULAR_WIDTH;

  return (
    <View style={styles.toolbar}>
      <Text
        variant="caption"
        tone={isCaptionEmphasized ? 'primary' : 'secondary'}
        numberOfLines={1}
        adjustsFontSizeToFit={!isCaptionEmphasized}
        maxFontSizeMultiplier={1.3}
        style={[styles.caption, isCaptionEmphasized && styles.emphasized]}
      >
        {caption}
      </Text>
      <View style={styles.controls}>
        <View style={[styles.control, isNarrow && styles.narrowControl]}>{control}</View>
        {buttons}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {gap: SPACING.xs},
  caption: {textAlign: 'center'},
  emphasized: {fontWeight: '600'},
  // Lines up the last icon button's disc, which is smaller than its target, with the canvas.
  controls: {flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.xs},
  control: {flex: 1, marginRight: SPACING.xs},
  narrowControl: {marginLeft: -SPACING.xs, marginRight: 0},
});
