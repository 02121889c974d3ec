import {type ReactNode, useMemo} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {useDevice} from '../device/DeviceContext';
import type {TilePlacement} from '../domain/layout';
import type {Theme} from '../domain/theme';
import {getPreviewBackdrop} from '../domain/themes/getPreviewBackdrop';
import {useData} from '../services/hooks';
import {arrangeTiles} from './arrangeTiles';
import {EmptyPanel} from './EmptyPanel';
import {Panel} from './Panel';
import {PanelGrid} from './PanelGrid';
import {PanelStyleProvider} from './PanelStyleContext';
import {PlacedTile} from './PlacedTile';
import {ScaleToFit} from './ScaleToFit';
import {useHasWindowBlur} from './useHasWindowBlur';

/** The panel's width on a 360 dp phone. */
export const PREVIEW_PANEL_WIDTH = 336;

interface PanelPreviewProps {
  theme: Theme;
  /** Must give the preview its size. The panel shrinks to fit inside the padding. */
  style: StyleProp<ViewStyle>;
  /** Drawn between the theme's backdrop gradient and the panel. */
  backdrop?: ReactNode;
  /** Nests the panel in another view, such as a blur of the backdrop. */
  wrapPanel?(panel: ReactNode): ReactNode;
}

function FirstPage({theme}: {theme: Theme}) {
  const layout = useData(data => data.layout);
  const tiles = useMemo(() => arrangeTiles(layout.tiles, layout), [layout]);
  const hasWindowBlur = useHasWindowBlur(theme);

  function renderFirstPageTile(tile: TilePlacement) {
    return tile.row < layout.gridRows && <PlacedTile key={tile.id} tile={tile} />;
  }

  return (
    <PanelStyleProvider
      theme={theme}
      grid={layout}
      width={PREVIEW_PANEL_WIDTH}
      hasWindowBlur={hasWindowBlur}
    >
      <Panel>
        {tiles.length === 0 ? (
          <EmptyPanel />
        ) : (
          <PanelGrid tiles={tiles} pageIndex={0} renderTile={renderFirstPageTile} />
        )}
      </Panel>
    </PanelStyleProvider>
  );
}

/** The first page of the user's real panel in `theme`. It takes no input. */
export function PanelPreview({
  theme,
  style,
  backdrop,
  wrapPanel = panel => panel,
}: PanelPreviewProps) {
  const {Gradient} = useDevice().views;

  return (
    <View
      accessible
      role="img"
      aria-label={`Panel preview: ${theme.name}`}
      style={[styles.frame, style]}
    >
      <Gradient colors={getPreviewBackdrop(theme)} style={StyleSheet.absoluteFill} />
      {backdrop}
      {wrapPanel(
        <View aria-hidden style={styles.content}>
          <ScaleToFit style={styles.content}>
            <FirstPage theme={theme} />
          </ScaleToFit>
        </View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {overflow: 'hidden', padding: 10},
  content: {flex: 1, pointerEvents: 'none'},
});
