import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {PanelBackground} from './PanelBackground';
import {PanelHeader} from './PanelHeader';
import {usePanelStyle} from './PanelStyleContext';
import {ProfileChips} from './ProfileChips';

/** From this width the profile chips fit into the header, which saves a row in landscape. */
const MIN_WIDTH_FOR_HEADER_CHIPS = 520;

interface PanelProps {
  /** The tiles: a `PanelGrid`, or `EmptyPanel`. */
  children: ReactNode;
  /** At this height `children` must shrink, as a `PanelScrollView` does. */
  maxHeight?: number;
}

/** The panel's surface, header and footer, in the overlay and in every preview. */
export function Panel({children, maxHeight}: PanelProps) {
  const {theme, metrics} = usePanelStyle();
  const hasFooter = metrics.width < MIN_WIDTH_FOR_HEADER_CHIPS;
  const surface = {
    width: metrics.width,
    maxHeight,
    paddingBottom: metrics.padding,
    borderRadius: theme.cornerRadius,
  };
  return (
    <View style={[styles.panel, surface]}>
      <PanelBackground />
      <PanelHeader hasProfileChips={!hasFooter} />
      {children}
      {hasFooter && <ProfileChips />}
    </View>
  );
}

const styles = StyleSheet.create({panel: {overflow: 'hidden'}});
