import {Children, isValidElement, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SPACING} from '../theme/dimensions';

const MIN_BUTTON_WIDTH = 112;

/** Gives its buttons equal widths, and stacks them when the font scale leaves no room. */
export function ButtonRow({children}: {children: ReactNode}) {
  const {fontScale} = useWindowDimensions();
  const flexBasis = MIN_BUTTON_WIDTH * fontScale;

  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(button => (
          <View key={button.key} style={[styles.cell, {flexBasis}]}>
            {button}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm},
  cell: {flexGrow: 1, flexShrink: 1},
});
