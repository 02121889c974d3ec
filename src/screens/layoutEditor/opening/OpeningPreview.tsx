import {useCallback, useEffect, useMemo, useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {useReducedMotion} from '../../../components/useReducedMotion';
import type {LayoutDraft} from '../../../domain/layoutEditing/layoutDraft';
import {getPageIndex} from '../../../domain/packTiles';
import {EmptyPanel} from '../../../panel/EmptyPanel';
import {Panel} from '../../../panel/Panel';
import {PanelGrid} from '../../../panel/PanelGrid';
import {JUSTIFICATIONS} from '../../../panel/panelMetrics';
import {createEnterAnimation, createMotionStyle} from '../../../panel/panelMotion';
import {usePanelStyle} from '../../../panel/PanelStyleContext';
import {PlacedTile} from '../../../panel/PlacedTile';
import {ScaleToFit} from '../../../panel/ScaleToFit';
import {useData} from '../../../services/hooks';
import {useColors} from '../../../theme/ColorsContext';
import {RADIUS, SPACING} from '../../../theme/dimensions';
import {Backdrop} from '../Backdrop';

/** The height of the drawn phone for each dp of panel width. */
const PHONE_HEIGHT_RATIO = 2.45;

/** The draft's panel on a drawn phone. It opens again whenever position or animation changes. */
export function OpeningPreview({draft}: {draft: LayoutDraft}) {
  const {layout, panelPosition: position} = draft;
  const colors = useColors();
  const {width} = usePanelStyle().metrics;
  const side = useData(({handle}) => handle.side);
  const animation = useReducedMotion() ? 'fade' : draft.openAnimation;
  const [progress] = useState(() => new Animated.Value(0));
  const motionStyle = useMemo(
    () => createMotionStyle(progress, {animation, position, side, distance: width}),
    [progress, animation, position, side, width],
  );

  const playEntrance = useCallback(() => {
    progress.setValue(0);
    createEnterAnimation(progress, animation).start();
  }, [progress, animation]);
  useEffect(playEntrance, [playEntrance, position]);

  return (
    <View style={[styles.stage, {backgroundColor: colors.surface}]}>
      <View accessible role="img" aria-label={`Panel at the ${position}`} style={styles.fill}>
        <ScaleToFit style={styles.fill}>
          <View aria-hidden style={[styles.bezel, {backgroundColor: colors.fillStrong}]}>
            <View
              style={[
                styles.screen,
                {minHeight: width * PHONE_HEIGHT_RATIO, justifyContent: JUSTIFICATIONS[position]},
              ]}
            >
              <Backdrop />
              <Animated.View style={motionStyle}>
                <Panel>
                  {layout.tiles.length === 0 ? (
                    <EmptyPanel />
                  ) : (
                    <PanelGrid
                      tiles={layout.tiles}
                      pageIndex={0}
                      renderTile={tile =>
                        getPageIndex(tile, layout) === 0 && <PlacedTile key={tile.id} tile={tile} />
                      }
                    />
                  )}
                </Panel>
              </Animated.View>
            </View>
          </View>
        </ScaleToFit>
      </View>
      <View style={styles.replay}>
        <IconButton icon="play" label="Play again" variant="tonal" onPress={playEntrance} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {flex: 1, padding: SPACING.md, borderRadius: RADIUS.card, overflow: 'hidden'},
  fill: {flex: 1},
  bezel: {padding: 10, borderRadius: 54, pointerEvents: 'none'},
  screen: {paddingHorizontal: 12, paddingVertical: 28, borderRadius: 44, overflow: 'hidden'},
  replay: {position: 'absolute', right: SPACING.xs, bottom: SPACING.xs},
});
