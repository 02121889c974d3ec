import {StyleSheet, View} from 'react-native';
import type {BatteryState} from '../../../device/Battery';
import type {TileSize} from '../../../domain/layout';
import {useDeviceState} from '../../../services/hooks';
import {usePanelStyle} from '../../PanelStyleContext';
import {PanelText} from '../../parts/PanelText';
import {BatteryRing} from './BatteryRing';
import {WidgetFrame} from './WidgetFrame';

const RING_SCALES: Record<TileSize, number> = {'1x1': 0.82, '2x1': 0.9, '2x2': 1.75};
const PERCENT_VARIANTS = {'1x1': 'title', '2x1': 'value', '2x2': 'display'} as const;

function describeCharging({percent, isCharging}: BatteryState): string {
  if (isCharging) {
    return percent === 100 ? 'Charged' : 'Charging';
  }
  return 'On battery';
}

export function BatteryWidget({size}: {size: TileSize}) {
  const {shapeSize, isCompact} = usePanelStyle().metrics;
  const battery = useDeviceState(snapshot => snapshot.battery);
  if (!battery) {
    return <WidgetFrame tileKey="battery" size={size} />;
  }
  const isWide = size === '2x1';
  return (
    <WidgetFrame
      tileKey="battery"
      size={size}
      description={`${battery.percent}%, ${describeCharging(battery)}`}
      style={isWide ? styles.row : styles.column}
    >
      <BatteryRing {...battery} size={Math.round(shapeSize * RING_SCALES[size])} />
      <View style={isWide ? styles.rowText : styles.columnText}>
        <PanelText variant={PERCENT_VARIANTS[size]}>{battery.percent}%</PanelText>
        {size !== '1x1' && (
          <PanelText variant={isWide && isCompact ? 'caption' : 'body'} isSecondary>
            {describeCharging(battery)}
          </PanelText>
        )}
      </View>
    </WidgetFrame>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 8, paddingRight: 2},
  rowText: {flex: 1},
  column: {alignItems: 'center', justifyContent: 'center', gap: 6},
  columnText: {alignItems: 'center'},
});
