import type {ComponentProps} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {TEXT_VARIANTS} from '../theme/typography';
import {Icon} from './Icon';

/** An icon that is centered on the first line of the `row` text beside it, at any font scale. */
export function FirstLineIcon(iconProps: ComponentProps<typeof Icon>) {
  const height = TEXT_VARIANTS.row.lineHeight * useWindowDimensions().fontScale;

  return (
    <View style={[styles.frame, {height}]}>
      <Icon {...iconProps} />
    </View>
  );
}

const styles = StyleSheet.create({frame: {justifyContent: 'center'}});
