import {StyleSheet, View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {Icon} from '../../components/Icon';
import {PressTarget} from '../../components/PressTarget';
import {Text} from '../../components/Text';
import {useHasLargeText} from '../../components/useHasLargeText';
import type {TileShape} from '../../domain/theme';
import {TILE_SHAPE_NAMES} from '../../domain/themes/themeLabels';
import {SHAPE_RADIUS_RATIOS} from '../../panel/parts/IconShape';
import {SQUIRCLE_PATH} from '../../panel/parts/squircle';
import {useColors} from '../../theme/ColorsContext';
import {SPACING} from '../../theme/dimensions';

const SHAPE_SIZE = 44;

interface ShapeOptionProps {
  shape: TileShape;
  isSelected: boolean;
  onPress(): void;
}

export function ShapeOption({shape, isSelected, onPress}: ShapeOptionProps) {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const fill = isSelected ? colors.accent : colors.fillStrong;

  return (
    <PressTarget
      role="radio"
      label={TILE_SHAPE_NAMES[shape]}
      aria-checked={isSelected}
      pressedScale={0.94}
      onPress={onPress}
      style={[styles.option, hasLargeText && styles.wideOption]}
    >
      <View>
        <Svg viewBox="0 0 100 100" width={SHAPE_SIZE} height={SHAPE_SIZE}>
          {shape === 'squircle' ? (
            <Path d={SQUIRCLE_PATH} fill={fill} />
          ) : (
            <Rect width={100} height={100} rx={100 * SHAPE_RADIUS_RATIOS[shape]} fill={fill} />
          )}
        </Svg>
        {isSelected && (
          <View style={styles.check}>
            <Icon name="check" color={colors.onAccent} />
          </View>
        )}
      </View>
      <Text variant="label" tone={isSelected ? 'primary' : 'secondary'}>
        {TILE_SHAPE_NAMES[shape]}
      </Text>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    minWidth: '25%',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  wideOption: {minWidth: '50%'},
  check: {...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center'},
});
