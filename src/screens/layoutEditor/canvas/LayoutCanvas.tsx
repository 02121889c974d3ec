import {memo, useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {getPanelWidth} from '../../../panel/panelMetrics';
import {RADIUS, SPACING} from '../../../theme/dimensions';
import {ActivePanelStyle} from '../ActivePanelStyle';
import {Backdrop} from '../Backdrop';
import {useIsCompactEditor} from '../useIsCompactEditor';
import type {LayoutEditor} from '../useLayoutEditor';
import {CanvasContent} from './CanvasContent';
import {computeCanvasSize} from './computeCanvasSize';

/**
 * Shrinks the panel as far as its touch targets allow, and scrolls beyond that. Memoized, so that
 * opening a sheet over the canvas does not render its tiles.
 */
export const LayoutCanvas = memo(function Canvas({editor}: {editor: LayoutEditor}) {
  const {width: windowWidth, fontScale} = useWindowDimensions();
  const isTilesOnly = useIsCompactEditor();
  const [frame, setFrame] = useState({width: Infinity, height: Infinity});
  const marginVertical = isTilesOnly ? SPACING.xs : SPACING.md;
  const {panelWidth, minWidth, minHeight} = computeCanvasSize({
    grid: editor.layout,
    panelWidth: getPanelWidth(windowWidth),
    fontScale,
    isTilesOnly,
    availableHeight: frame.height - 2 * marginVertical,
  });
  const marginHorizontal = Math.min(SPACING.md, (frame.width - minWidth) / 2);

  return (
    <View
      role="group"
      aria-label="Panel canvas"
      onLayout={event => setFrame(event.nativeEvent.layout)}
      style={styles.canvas}
    >
      <Backdrop />
      <ScrollView persistentScrollbar overScrollMode="never" contentContainerStyle={styles.content}>
        <ActivePanelStyle grid={editor.layout} width={panelWidth}>
          <CanvasContent
            editor={editor}
            isTilesOnly={isTilesOnly}
            panelAreaStyle={{minHeight, marginVertical, marginHorizontal}}
          />
        </ActivePanelStyle>
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  canvas: {flex: 1, borderRadius: RADIUS.card, overflow: 'hidden'},
  content: {flexGrow: 1},
});
