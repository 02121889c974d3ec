import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import type {HandleSide} from '../../domain/handle';
import type {IconName} from '../../domain/icon';
import {useColors} from '../../theme/ColorsContext';
import {RADIUS, SPACING} from '../../theme/dimensions';

export const CALLOUT_HEIGHT = 26;

interface CalloutProps {
  title: string;
  icon: IconName;
  /** The side of the phone that the callout is on. */
  side: HandleSide;
  centerY: number;
}

/** A label beside the illustrated phone, with a line that points at it. */
export function Callout({title, icon, side, centerY}: CalloutProps) {
  const colors = useColors();

  return (
    <View style={[styles.callout, styles[side], {top: centerY - CALLOUT_HEIGHT / 2}]}>
      <View style={[styles.line, {backgroundColor: colors.outline}]} />
      <View style={[styles.pill, {backgroundColor: colors.fillStrong}]}>
        <Icon name={icon} size={13} />
        <Text variant="caption" numberOfLines={1} allowFontScaling={false} style={styles.title}>
          {title}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {position: 'absolute', left: 0, right: 0, height: CALLOUT_HEIGHT, alignItems: 'center'},
  left: {flexDirection: 'row-reverse'},
  right: {flexDirection: 'row'},
  line: {width: SPACING.sm, height: 1},
  pill: {
    height: CALLOUT_HEIGHT,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  title: {flexShrink: 1, fontWeight: '500'},
});
