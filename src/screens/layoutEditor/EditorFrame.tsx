import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SafeAreaInsetsContext, useSafeAreaInsets} from 'react-native-safe-area-context';
import {useColors} from '../../theme/ColorsContext';
import {CONTENT_COLUMN, GUTTER, SPACING} from '../../theme/dimensions';
import {StackScreen} from '../shared/StackScreen';
import {useHasTwoColumns} from '../shared/useHasTwoColumns';
import {useIsNarrowEditor} from './useIsNarrowEditor';

const TITLE = 'Layout';
const SIDEBAR_WIDTH = 380;

interface EditorFrameProps {
  actions: ReactNode;
  /** Above and below `children` on an upright phone, and beside them in landscape. */
  topControls: ReactNode;
  bottomControls: ReactNode;
  /** Always at the bottom of the window. */
  buttons: ReactNode;
  children: ReactNode;
}

export function EditorFrame({
  actions,
  topControls,
  bottomControls,
  buttons,
  children,
}: EditorFrameProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const hasTwoColumns = useHasTwoColumns();
  const isNarrow = useIsNarrowEditor();

  if (!hasTwoColumns) {
    return (
      <StackScreen
        title={TITLE}
        actions={actions}
        footer={
          <>
            {bottomControls}
            {buttons}
          </>
        }
        isScrollable={false}
      >
        <View style={styles.column}>
          {topControls}
          <View style={styles.fill}>{children}</View>
        </View>
      </StackScreen>
    );
  }

  // The app bar spans only the controls, which leaves the window's whole height to `children`.
  const stageMargins = {
    marginTop: insets.top + SPACING.xs,
    marginBottom: insets.bottom + SPACING.xs,
    marginRight: insets.right + (isNarrow ? SPACING.xs : GUTTER),
  };
  return (
    <View style={[styles.columns, {backgroundColor: colors.background}]}>
      <View style={[styles.sidebar, {flexBasis: insets.left + SIDEBAR_WIDTH}]}>
        <SafeAreaInsetsContext value={{...insets, right: 0}}>
          <StackScreen title={TITLE} actions={actions} footer={buttons}>
            <View style={styles.controls}>
              {topControls}
              {bottomControls}
            </View>
          </StackScreen>
        </SafeAreaInsetsContext>
      </View>
      <View style={[styles.fill, stageMargins]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  column: {...CONTENT_COLUMN, flex: 1, gap: SPACING.sm, paddingHorizontal: GUTTER},
  columns: {flex: 1, flexDirection: 'row'},
  sidebar: {maxWidth: '57%'},
  controls: {gap: SPACING.sm},
});
