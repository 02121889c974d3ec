import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {SPACING} from '../../theme/dimensions';
import {StatusHeader} from './StatusHeader';
import type {PanelService} from './usePanelService';

export function FirstLaunchCard({service: {status, turnOn, turnOff}}: {service: PanelService}) {
  return (
    <Card style={styles.card}>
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
  card: {padding: 10},
  details: {paddingHorizontal: 6, paddingBottom: 6},
  message: {marginTop: SPACING.xs, marginBottom: SPACING.lg},
});
