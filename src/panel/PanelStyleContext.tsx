import {createContext, type ReactNode, useContext, useMemo} from 'react';
import {useWindowDimensions} from 'react-native';
import type {Grid} from '../domain/layout';
import type {PanelPalette} from '../domain/panelPalette';
import type {Theme, TileShape} from '../domain/theme';
import {createPanelPalette} from '../domain/themes/createPanelPalette';
import {computePanelMetrics, type PanelMetrics} from './panelMetrics';

export interface PanelStyle {
  theme: Theme;
  palette: PanelPalette;
  metrics: PanelMetrics;
  cardRadius: number;
  /** The radius of tracks, chips and buttons. */
  controlRadius: number;
}

const CONTROL_RADII: Record<TileShape, number> = {circle: 99, squircle: 14, rounded: 10, square: 3};

export const PanelStyleContext = createContext<PanelStyle | null>(null);

export function usePanelStyle(): PanelStyle {
  const style = useContext(PanelStyleContext);
  if (!style) {
    throw new Error('usePanelStyle was called outside a PanelStyleProvider');
  }
  return style;
}

interface PanelStyleProviderProps {
  theme: Theme;
  grid: Grid;
  width: number;
  hasWindowBlur: boolean;
  children: ReactNode;
}

/** Gives a panel, or tiles shown by themselves, their colors and sizes. */
export function PanelStyleProvider({
  theme,
  grid: {gridCols, gridRows},
  width,
  hasWindowBlur,
  children,
}: PanelStyleProviderProps) {
  const {fontScale} = useWindowDimensions();
  const style = useMemo(
    () => ({
      theme,
      palette: createPanelPalette(theme, {hasWindowBlur}),
      metrics: computePanelMetrics(width, {gridCols, gridRows}, fontScale),
      cardRadius: Math.round(theme.cornerRadius * 0.7),
      controlRadius: CONTROL_RADII[theme.tileShape],
    }),
    [theme, hasWindowBlur, width, gridCols, gridRows, fontScale],
  );
  return <PanelStyleContext value={style}>{children}</PanelStyleContext>;
}
