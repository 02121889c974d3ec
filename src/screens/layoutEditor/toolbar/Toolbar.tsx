import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../../components/Text';
import {MIN_TOUCH_SIZE, SPACING} from '../../../theme/dimensions';
import {useIsNarrowEditor} from '../useIsNarrowEditor';

interface ToolbarProps {
  caption: string;
  isCaptionEmphasized?: boolean;
  /** Follows the caption on its row. */
  accessory: ReactNode;
  /** Takes the width that `buttons` leave. */
  control: ReactNode;
  buttons: ReactNode;
}

/** Every toolbar has the same height, so that selecting a tile never rescales the canvas. */
export function Toolbar({
  caption,
  isCaptionEmphasized = false,
  accessory,
  control,
  buttons,
}: ToolbarProps) {
  const isNarrow = useIsNarrowEditor();

  return (
    <View style={styles.toolbar}>
      <View style={[styles.row, styles.captionRow]}>
        <Text
          aria-live="polite"
          variant={isCaptionEmphasized ? 'label' : 'caption'}
          tone={isCaptionEmphasized ? 'primary' : 'secondary'}
          numberOfLines={2}
          adjustsFontSizeToFit={!isCaptionEmphasized}
          maxFontSizeMultiplier={1.3}
          style={styles.caption}
        >
          {caption}
        </Text>
        {accessory}
      </View>
      <View style={styles.row}>
        <View style={[styles.control, isNarrow && styles.narrowControl]}>{control}</View>
        {buttons}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The caption's row has white space of its own.
  toolbar: {marginTop: -SPACING.sm},
  captionRow: {height: MIN_TOUCH_SIZE},
  caption: {flex: 1, paddingLeft: SPACING.xs},
  // Lines up the last icon button's disc, which is smaller than its target, with the canvas.
  row: {flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.xs},
  control: {flex: 1, marginRight: SPACING.xs},
  narrowControl: {marginLeft: -SPACING.xs, marginRight: 0},
});
