import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePanelActions} from '../usePanelActions';
import {PanelIconButton} from './PanelIconButton';
import {PanelText} from './PanelText';

interface PanelSheetProps {
  title: string;
  /** Shown after the title, such as a slider's value. */
  detail?: string;
  children: ReactNode;
}

/** The title row and padding of whatever is passed to `showSheet`. */
export function PanelSheet({title, detail, children}: PanelSheetProps) {
  const {showSheet} = usePanelActions();
  return (
    <View style={styles.sheet}>
      <View style={styles.header}>
        <PanelText variant="heading" role="heading" style={styles.title}>
          {title}
        </PanelText>
        <PanelText variant="title" isSecondary isTabular style={styles.detail}>
          {detail}
        </PanelText>
        <PanelIconButton icon="x" label="Close" onPress={() => showSheet(null)} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {paddingHorizontal: 16, paddingTop: 4, paddingBottom: 16},
  header: {flexDirection: 'row', alignItems: 'center', gap: 8, marginRight: -12},
  title: {flexShrink: 1},
  detail: {flexGrow: 1, fontWeight: '400'},
});
