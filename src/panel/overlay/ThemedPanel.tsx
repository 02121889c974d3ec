import {useEffect} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsShortWindow} from '../../components/useIsShortWindow';
import {useActiveTheme} from '../../services/activeTheme';
import {useData, useRuntime} from '../../services/hooks';
import {ignoreFailure} from '../../services/ignoreFailure';
import {getPanelMargin} from '../panelMetrics';
import {PanelStyleProvider} from '../PanelStyleContext';
import {useHasWindowBlur} from '../useHasWindowBlur';
import {fitPanel} from './fitPanel';
import {InteractivePanel} from './InteractivePanel';
import {PanelWindow} from './PanelWindow';

/** The largest theme blur then stays under Android's advised 150 px on the densest screens. */
const WINDOW_BLUR_DP_PER_STEP = 1.4;

/** Fits the active theme and the stored layout to a window of the given size. */
export function ThemedPanel({width, height}: {width: number; height: number}) {
  const {overlay} = useRuntime().device;
  const theme = useActiveTheme();
  const grid = useData(({layout: {gridCols, gridRows}}) => ({gridCols, gridRows}));
  const tileCellCount = useData(({layout}) => layout.tiles.reduce((sum, {w, h}) => sum + w * h, 0));
  const isShortWindow = useIsShortWindow();
  const hasWindowBlur = useHasWindowBlur(theme);
  const insets = useSafeAreaInsets();
  const usableWidth = width - insets.left - insets.right;
  const fit = fitPanel(usableWidth, isShortWindow, grid, tileCellCount);
  const margin = getPanelMargin(usableWidth);
  const margins = {...insets, top: insets.top + margin, bottom: insets.bottom + margin};

  useEffect(() => {
    ignoreFailure(overlay.setWindowBlur(theme.blur * WINDOW_BLUR_DP_PER_STEP));
  }, [overlay, theme.blur]);

  return (
    <PanelStyleProvider
      theme={theme}
      grid={fit.grid}
      width={fit.width}
      hasWindowBlur={hasWindowBlur}
    >
      <PanelWindow margins={margins}>
        <InteractivePanel maxHeight={height - margins.top - margins.bottom} />
      </PanelWindow>
    </PanelStyleProvider>
  );
}
