import {StyleSheet, View} from 'react-native';
import {Switch} from '../../components/Switch';
import {Text} from '../../components/Text';
import type {AppColors} from '../../theme/colors';
import {useColors} from '../../theme/ColorsContext';
import {RADIUS, SPACING} from '../../theme/dimensions';
import type {HomeStatus} from './usePanelService';

const STATUS_LOOKS: Record<HomeStatus, {title: string; colorKey: keyof AppColors}> = {
  checking: {title: 'Checking…', colorKey: 'outline'},
  unknown: {title: 'Unknown', colorKey: 'warningIcon'},
  off: {title: 'Off', colorKey: 'outline'},
  running: {title: 'Running', colorKey: 'successIcon'},
  stopped: {title: 'Stopped', colorKey: 'errorIcon'},
  needsPermission: {title: 'Needs permission', colorKey: 'warningIcon'},
};

interface StatusHeaderProps {
  status: HomeStatus;
  onTurnOn(): void;
  onTurnOff(): void;
}

export function StatusHeader({status, onTurnOn, onTurnOff}: StatusHeaderProps) {
  const colors = useColors();
  const {title, colorKey} = STATUS_LOOKS[status];

  return (
    <View style={styles.header}>
      <View style={[styles.dot, {backgroundColor: colors[colorKey]}]} />
      <Text aria-live="polite" variant="heading" style={styles.title}>
        {title}
      </Text>
      <Switch
        label="Control panel"
        isOn={status !== 'off'}
        onChange={isOn => (isOn ? onTurnOn() : onTurnOff())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  dot: {width: 8, height: 8, borderRadius: RADIUS.pill},
  title: {flex: 1, fontWeight: '600'},
});
