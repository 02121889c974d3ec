import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {Icon} from '../../../components/Icon';
import type {BatteryState} from '../../../device/Battery';
import {usePanelStyle} from '../../PanelStyleContext';

const RING = {r: 44, fill: 'none', strokeWidth: 11};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

export function BatteryRing({percent, isCharging, size}: BatteryState & {size: number}) {
  const {palette} = usePanelStyle();
  return (
    <View style={[styles.ring, {width: size, height: size}]}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100" style={StyleSheet.absoluteFill}>
        <Circle {...RING} stroke={palette.track} />
        <Circle
          {...RING}
          stroke={palette.accent}
          strokeLinecap="round"
          strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
          transform="rotate(-90)"
        />
      </Svg>
      <Icon
        name={isCharging ? 'zap' : 'battery'}
        size={Math.round(size * 0.36)}
        color={palette.text}
      />
    </View>
  );
}

const styles = StyleSheet.create({ring: {alignItems: 'center', justifyContent: 'center'}});
