import type {ReactNode} from 'react';
import {Animated, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {MAX_PANEL_WIDTH} from '../panelMetrics';
import {usePanelStyle} from '../PanelStyleContext';
import {getOutlineStyle} from '../parts/surfaceStyles';
import {usePanelActions} from '../usePanelActions';
import {useEntrance} from './useEntrance';

/** Lies over the panel as its next sibling in a row, so the taller of the two sets the height. */
export function SheetLayer({children, maxHeight}: {children: ReactNode; maxHeight: number}) {
  const {theme, palette, metrics} = usePanelStyle();
  const {showSheet} = usePanelActions();
  const entrance = useEntrance(40);
  const borderRadius = theme.cornerRadius;
  return (
    <View style={[styles.layer, {width: metrics.width, marginLeft: -metrics.width, borderRadius}]}>
      <Animated.View style={[styles.scrim, {opacity: entrance.opacity}]}>
        <Pressable aria-hidden onPress={() => showSheet(null)} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <Animated.View
        style={[
          styles.sheet,
          {maxHeight, borderRadius, backgroundColor: palette.sheet},
          getOutlineStyle(palette.panelBorder ?? palette.track),
          entrance,
        ]}
      >
        <ScrollView overScrollMode="never">{children}</ScrollView>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {justifyContent: 'flex-end', overflow: 'hidden'},
  sheet: {width: '100%', maxWidth: MAX_PANEL_WIDTH, alignSelf: 'center'},
  scrim: {...StyleSheet.absoluteFill, backgroundColor: 'rgba(0, 0, 0, 0.45)'},
});
