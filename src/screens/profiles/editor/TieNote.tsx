import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useColors} from '../../../theme/ColorsContext';
import {SPACING} from '../../../theme/dimensions';

/** The note sits in the footer, which does not scroll. */
const MAX_FONT_SCALE = 1.5;

export function TieNote({text}: {text: string}) {
  const colors = useColors();

  return (
    <View accessible role="alert" aria-live="polite" style={styles.note}>
      <Icon name="alert-triangle" size={16} color={colors.warningIcon} />
      <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  text: {flexShrink: 1},
});
