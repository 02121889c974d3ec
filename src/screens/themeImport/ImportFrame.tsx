import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/dimensions';
import {StackScreen} from '../shared/StackScreen';
import {useHasTwoColumns} from '../shared/useHasTwoColumns';

interface ImportFrameProps {
  sourceSelector: ReactNode;
  /** The code field or the camera. */
  children: ReactNode;
  buttons: ReactNode;
  submitButton: ReactNode;
}

/** In landscape the controls stand beside `children`, which then get the whole height. */
export function ImportFrame({sourceSelector, children, buttons, submitButton}: ImportFrameProps) {
  const hasTwoColumns = useHasTwoColumns();

  return (
    <StackScreen title="Import a theme" footer={!hasTwoColumns && submitButton}>
      {hasTwoColumns ? (
        <View style={styles.columns}>
          <View style={styles.column}>{children}</View>
          <View style={styles.column}>
            {sourceSelector}
            {buttons}
            {submitButton}
          </View>
        </View>
      ) : (
        <>
          {sourceSelector}
          {children}
          <View style={styles.buttons}>{buttons}</View>
        </>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  columns: {flexGrow: 1, flexDirection: 'row', gap: SPACING.lg},
  column: {flex: 1, gap: SPACING.sm},
  buttons: {gap: SPACING.sm},
});
