import {StyleSheet, View} from 'react-native';
import {Icon} from '../components/Icon';
import {useRuntime} from '../services/hooks';
import {openApp} from '../services/leavePanel';
import {usePanelStyle} from './PanelStyleContext';
import {PanelButton} from './parts/PanelButton';
import {PanelText} from './parts/PanelText';
import {usePanelActions} from './usePanelActions';

export function EmptyPanel() {
  const runtime = useRuntime();
  const {report} = usePanelActions();
  const {palette} = usePanelStyle();
  return (
    <View style={styles.empty}>
      <Icon name="grid" size={40} color={palette.secondaryText} />
      <PanelText variant="heading">Your panel has no tiles</PanelText>
      <PanelButton isPrimary label="Add tiles" onPress={() => report(openApp(runtime, 'layout'))} />
    </View>
  );
}

const styles = StyleSheet.create({empty: {alignItems: 'center', gap: 14, paddingVertical: 24}});
