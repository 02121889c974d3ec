import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {SPACING} from '../../theme/dimensions';
import {useIsLandscape} from '../shared/useIsLandscape';
import {PanelMiniature} from './PanelMiniature';
import {StatusHeader} from './StatusHeader';
import type {PanelService} from './usePanelService';

/** Leaves the button in view on a small phone: the bars and controls, and the text at scale 1. */
const FIXED_HEIGHT = 320;
const TEXT_HEIGHT = 100;
const MIN_MINIATURE_HEIGHT = 120;
const MAX_MINIATURE_HEIGHT = 320;

export function FirstLaunchCard({service: {status, turnOn, turnOff}}: {service: PanelService}) {
  const frame = useSafeAreaFrame();
  const {fontScale} = useWindowDimensions();
  const isLandscape = useIsLandscape();
  // Larger text has taller lines and more of them, so its height grows with the square.
  const height = Math.min(
    Math.max(frame.height - FIXED_HEIGHT - TEXT_HEIGHT * fontScale ** 2, MIN_MINIATURE_HEIGHT),
    MAX_MINIATURE_HEIGHT,
  );

  return (
    <Card style={[styles.card, isLandscape && styles.sideBySide]}>
      <PanelMiniature style={isLandscape ? styles.sideMiniature : {height}} />
      <View style={styles.details}>
        <StatusHeader status={status} onTurnOn={turnOn} onTurnOff={turnOff} />
        <Text role="heading" variant="subtitle" maxFontSizeMultiplier={1.4}>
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
