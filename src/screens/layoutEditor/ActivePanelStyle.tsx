import type {ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';
import type {Grid} from '../../domain/layout';
import {getPanelWidth} from '../../panel/panelMetrics';
import {PanelStyleProvider} from '../../panel/PanelStyleContext';
import {useHasWindowBlur} from '../../panel/useHasWindowBlur';
import {useActiveTheme} from '../../services/activeTheme';

interface ActivePanelStyleProps {
  grid: Grid;
  /** Defaults to the real panel's width in this window. */
  width?: number;
  children: ReactNode;
}

export function ActivePanelStyle({grid, width, children}: ActivePanelStyleProps) {
  const theme = useActiveTheme();
  const hasWindowBlur = useHasWindowBlur(theme);
  const windowSize = useWindowDimensions();

  return (
    <PanelStyleProvider
      theme={theme}
      grid={grid}
      width={width ?? getPanelWidth(windowSize.width)}
      hasWindowBlur={hasWindowBlur}
    >
      {children}
    </PanelStyleProvider>
  );
}
