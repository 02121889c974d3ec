import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {PanelBackground} from './PanelBackground';
import {PanelHeader} from './PanelHeader';
import {usePanelStyle} from './PanelStyleContext';
import {ProfileChips} from './ProfileChips';

interface PanelProps {
  /** The tiles: a `PanelGrid`, or `EmptyPanel`. */
  children: ReactNode;
  /** Beyond this height the panel scrolls. */
  maxHeight?: number;
}

/** The panel's surface, header and footer, in the overlay and in every preview. */
export function Panel({children, maxHeight}: PanelProps) {
  const {theme, metrics} = usePanelStyle();
  const content = (
    <View style={{paddingBottom: metrics.padding}}>
      <PanelHeader />
      {children}
      <ProfileChips />
    </View>
  );
  return (
    <View
      style={[styles.panel, {width: metrics.width, maxHeight, borderRadius: theme.cornerRadius}]}
    >
      <PanelBackground />
      {maxHeight === undefined ? (
        content
      ) : (
        <ScrollView overScrollMode="never" persistentScrollbar>
          {content}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({panel: {overflow: 'hidden'}});
