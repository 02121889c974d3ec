import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {CONTENT_COLUMN, GUTTER, SPACING} from '../../theme/dimensions';
import {StackScreen} from '../shared/StackScreen';

interface EditorFrameProps {
  actions: ReactNode;
  /** Above and below `children` on an upright phone, and beside them in landscape. */
  topControls: ReactNode;
  bottomControls: ReactNode;
  children: ReactNode;
}

export function EditorFrame({actions, topControls, bottomControls, children}: EditorFrameProps) {
  const {width, height} = useWindowDimensions();
  const isLandscape = width > height;

  return (
    <StackScreen
      title="Layout"
      actions={actions}
      footer={!isLandscape && bottomControls}
      isScrollable={false}
    >
      <View style={[styles.body, isLandscape ? styles.landscape : styles.portrait]}>
        {!isLandscape && topControls}
        <View style={styles.stage}>{children}</View>
        {isLandscape && (
          <ScrollView style={styles.sidebar} contentContainerStyle={styles.sidebarContent}>
            {topControls}
            {bottomControls}
          </ScrollView>
        )}
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  body: {flex: 1, paddingHorizontal: GUTTER},
  portrait: {...CONTENT_COLUMN, gap: SPACING.sm},
  landscape: {flexDirection: 'row', gap: GUTTER, paddingBottom: SPACING.sm},
  stage: {flex: 1},
  sidebar: {flexGrow: 0, width: '50%', maxWidth: 360},
  sidebarContent: {gap: SPACING.sm},
});
