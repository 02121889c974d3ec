import {memo, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Deferred} from '../../components/Deferred';
import {useDevice} from '../../device/DeviceContext';
import type {Theme} from '../../domain/theme';
import {getPreviewBackdrop} from '../../domain/themes/getPreviewBackdrop';
import {PanelBackground} from '../../panel/PanelBackground';
import {PREVIEW_PANEL_WIDTH} from '../../panel/PanelPreview';
import {PanelStyleProvider} from '../../panel/PanelStyleContext';
import {THUMBNAIL_GRID, ThumbnailTiles} from './ThumbnailTiles';

const PANEL_SIZE_RATIO = 0.8;
const CORNER_RADIUS_RATIO = 0.125;

/** Exaggerates the panel's corner radius, which would barely show at the true scale. */
const RADIUS_EMPHASIS = 1.3;

interface ThemeThumbnailProps {
  theme: Theme;
  /** The side of the square, in dp. */
  size: number;
}

function SchematicPanel({theme, size}: ThemeThumbnailProps) {
  const panelSize = Math.round(size * PANEL_SIZE_RATIO);
  const scaledTheme = useMemo(() => {
    const scale = panelSize / PREVIEW_PANEL_WIDTH;
    return {
      ...theme,
      cornerRadius: theme.cornerRadius * scale * RADIUS_EMPHASIS,
      blur: theme.blur * scale,
    };
  }, [theme, panelSize]);

  return (
    <PanelStyleProvider theme={scaledTheme} grid={THUMBNAIL_GRID} width={panelSize} hasWindowBlur>
      <View style={{width: panelSize, height: panelSize}}>
        <PanelBackground />
        <ThumbnailTiles panelSize={panelSize} />
      </View>
    </PanelStyleProvider>
  );
}

/** A schematic panel in `theme`: decorative, without device state, and cheap enough for a list. */
export const ThemeThumbnail = memo(function Thumbnail({theme, size}: ThemeThumbnailProps) {
  const {Gradient} = useDevice().views;

  return (
    <View
      aria-hidden
      style={[styles.frame, {width: size, height: size, borderRadius: size * CORNER_RADIUS_RATIO}]}
    >
      <Gradient colors={getPreviewBackdrop(theme)} style={StyleSheet.absoluteFill} />
      <Deferred>
        <SchematicPanel theme={theme} size={size} />
      </Deferred>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
});
