import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {SPACING} from '../../theme/dimensions';
import {useIsLandscape} from '../shared/useIsLandscape';
import {PanelMiniature} from './PanelMiniature';
import {StatusHeader} from './StatusHeader';
import type {PanelService} from './usePanelService';

/** Leaves the button in view on a small phone. */
const RESERVED_HEIGHT = 440;
const MIN_MINIATURE_HEIGHT = 120;
const MAX_MINIATURE_HEIGHT = 300;

export function FirstLaunchCard({service: {status, turnOn, turnOff}}: {service: PanelService}) {
  const frame = useSafeAreaFrame();
  const isLandscape = useIsLandscape();
  const height = Math.min(
    Math.max(frame.height - RESERVED_HEIGHT, MIN_MINIATURE_HEIGHT),
    MAX_MINIATURE_HEIGHT,
  );

  return (
    <Card style={[styles.card, isLandscape && styles.sideBySide]}>
      <PanelMiniature style={isLandscape ? styles.sideMiniature : {height}} />
      <View style={styles.details}>
        <StatusHeader status={status} onTurnOn={turnOn} onTurnOff={turnOff} />
        <Text role="heading" variant="subtitle">
          Every control, one swipe away
        </Text>
        <Text tone="secondary" style={styles.message}>
          Flashlight, volume, music and more, from the edge of any app.
        </Text>
        <Button title="Turn on control panel" variant="filled" onPress={turnOn} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {columnGap: SPACING.sm, padding: 10},
  sideBySide: {flexDirection: 'row'},
  sideMiniature: {width: '30%'},
  details: {flexGrow: 1, flexShrink: 1, paddingHorizontal: 6, paddingBottom: 6},
  message: {marginTop: SPACING.xs, marginBottom: SPACING.lg},
});
