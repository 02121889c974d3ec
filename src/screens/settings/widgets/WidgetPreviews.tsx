import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useDevice} from '../../../device/DeviceContext';
import {createWidgetColors} from '../../../domain/themes/createWidgetColors';
import {getPreviewBackdrop} from '../../../domain/themes/getPreviewBackdrop';
import {useActiveTheme} from '../../../services/activeTheme';
import {RADIUS, SPACING} from '../../../theme/dimensions';
import {MiniPanelPreview} from './MiniPanelPreview';

/** Both widgets in the active theme's colors. It is a picture, so its text does not scale. */
export function WidgetPreviews() {
  const {Gradient} = useDevice().views;
  const theme = useActiveTheme();
  const colors = useMemo(() => createWidgetColors(theme), [theme]);
  const backdrop = useMemo(() => getPreviewBackdrop(theme), [theme]);

  return (
    <View accessible role="img" aria-label="Preview of both widgets" style={styles.stage}>
      <Gradient colors={backdrop} style={StyleSheet.absoluteFill} />
      <MiniPanelPreview colors={colors} />
      <View style={[styles.openPanel, {backgroundColor: colors.background}]}>
        <View style={[styles.iconSurface, {backgroundColor: colors.accent}]}>
          <Icon name="sliders" size={16} color={colors.onAccent} />
        </View>
        <Text variant="caption" color={colors.text} allowFontScaling={false} style={styles.label}>
          Open panel
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xl,
  },
  openPanel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: 10,
    borderRadius: RADIUS.card,
  },
  iconSurface: {padding: SPACING.sm, borderRadius: RADIUS.md},
  label: {fontWeight: '500'},
});
