import {StyleSheet} from 'react-native';
import type {TileSize} from '../../../domain/layout';
import {formatShortDate, formatTime, getTimeOfDay, getTimeParts} from '../../../domain/localTime';
import {useDeviceState} from '../../../services/hooks';
import {usePanelStyle} from '../../PanelStyleContext';
import {PanelText} from '../../parts/PanelText';
import {ClockFace} from './ClockFace';
import {WidgetFrame} from './WidgetFrame';

const TIME_VARIANTS = {'1x1': 'heading', '2x1': 'display', '2x2': 'value'} as const;

export function ClockWidget({size}: {size: TileSize}) {
  const {cellWidth, rowHeight} = usePanelStyle().metrics;
  const {localDateTime, is24Hour} = useDeviceState(({clock}) => ({
    localDateTime: clock?.localDateTime,
    is24Hour: clock?.is24Hour ?? true,
  }));
  if (localDateTime === undefined) {
    return <WidgetFrame tileKey="clock" size={size} />;
  }
  const timeOfDay = getTimeOfDay(localDateTime);
  const {digits, period} = getTimeParts(timeOfDay, is24Hour);
  const date = formatShortDate(localDateTime);
  const isSmall = size === '1x1';
  return (
    <WidgetFrame
      tileKey="clock"
      size={size}
      description={`${formatTime(timeOfDay, is24Hour)}, ${date}`}
      style={styles.content}
    >
      {size === '2x2' && (
        <ClockFace timeOfDay={timeOfDay} size={Math.min(cellWidth * 1.55, rowHeight * 1.25)} />
      )}
      <PanelText variant={TIME_VARIANTS[size]} isTabular style={size === '2x2' && styles.belowFace}>
        {digits}
        {!isSmall && period !== '' && <PanelText variant="label"> {period}</PanelText>}
      </PanelText>
      <PanelText variant={isSmall ? 'label' : 'body'} isSecondary>
        {isSmall ? period || date.slice(0, 3) : date}
      </PanelText>
    </WidgetFrame>
  );
}

const styles = StyleSheet.create({
  content: {alignItems: 'center', justifyContent: 'center', padding: 0},
  belowFace: {marginTop: 8},
});
