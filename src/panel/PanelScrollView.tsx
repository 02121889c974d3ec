import {type ReactNode, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {usePanelStyle} from './PanelStyleContext';

/** Room for the first row's glow, taken from the blank lower edge of the header. */
const HEADER_OVERLAP = 7;

/** The part of the panel that scrolls in a low window. A line marks where it is cut off. */
export function PanelScrollView({children}: {children: ReactNode}) {
  const {palette} = usePanelStyle();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = Math.round(contentHeight - viewportHeight) > 0;
  return (
    <View style={styles.frame}>
      <ScrollView
        overScrollMode="never"
        persistentScrollbar
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {isOverflowing && <View style={[styles.divider, {backgroundColor: palette.track}]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flexShrink: 1, marginTop: -HEADER_OVERLAP},
  scrollView: {flexGrow: 0},
  // The pager reaches past its last row, which must not add to the scroll range.
  content: {paddingTop: HEADER_OVERLAP, overflow: 'hidden'},
  divider: {position: 'absolute', left: 0, right: 0, bottom: 0, height: 1},
});
