import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../components/Badge';
import {IconButton} from '../../components/IconButton';
import type {Theme} from '../../domain/theme';
import {PanelPreview} from '../../panel/PanelPreview';
import {useHasWindowBlur} from '../../panel/useHasWindowBlur';
import {useColors} from '../../theme/ColorsContext';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../theme/dimensions';
import {useActivityViews} from '../shared/ActivityViewsContext';
import {BackdropShapes} from './BackdropShapes';

interface EditorPreviewProps {
  theme: Theme;
  isLocked: boolean;
  isEnlarged: boolean;
  /** Omit it where the preview cannot grow. */
  onEnlargedChange?: (isEnlarged: boolean) => void;
}

/** The real panel over shapes that show its transparency, and its blur where the phone has one. */
export const EditorPreview = memo(function Preview({
  theme,
  isLocked,
  isEnlarged,
  onEnlargedChange,
}: EditorPreviewProps) {
  const colors = useColors();
  const {Blur} = useActivityViews();
  const blurRadius = useHasWindowBlur(theme) ? theme.blur : 0;

  function wrapInBlur(panel: ReactNode) {
    return (
      <Blur radius={blurRadius} style={styles.fill}>
        <View
          collapsable={false}
          style={[
            styles.panelArea,
            onEnlargedChange && styles.croppedPanelArea,
            isEnlarged && styles.enlargedPanelArea,
          ]}
        >
          {panel}
        </View>
      </Blur>
    );
  }

  return (
    <View style={styles.fill}>
      <PanelPreview
        theme={theme}
        style={styles.preview}
        backdrop={<BackdropShapes />}
        wrapPanel={wrapInBlur}
      />
      {onEnlargedChange && (
        <View style={styles.sizeButton}>
          <View style={[styles.sizeButtonDisc, {backgroundColor: colors.surface}]} />
          <IconButton
            icon={isEnlarged ? 'minimize-2' : 'maximize-2'}
            label={isEnlarged ? 'Show controls' : 'Enlarge preview'}
            variant="tonal"
            onPress={() => onEnlargedChange(!isEnlarged)}
          />
        </View>
      )}
      {isLocked && (
        <View style={[styles.lock, {backgroundColor: colors.surface}]}>
          <Badge icon="lock" title="PRO" />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  fill: {flex: 1},
  preview: {flex: 1, padding: 0, borderRadius: RADIUS.card},
  panelArea: {flex: 1, padding: 10},
  // A short preview crops the panel's bottom instead of shrinking it until nothing can be judged.
  croppedPanelArea: {minHeight: 280},
  enlargedPanelArea: {paddingBottom: MIN_TOUCH_SIZE + SPACING.xs},
  sizeButton: {position: 'absolute', right: SPACING.xs, bottom: SPACING.xs},
  sizeButtonDisc: {position: 'absolute', inset: SPACING.xs, borderRadius: RADIUS.pill},
  lock: {position: 'absolute', top: SPACING.sm, right: SPACING.sm, borderRadius: RADIUS.pill},
});
