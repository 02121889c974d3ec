import {StyleSheet, View} from 'react-native';
import {listWeekdays} from '../../../domain/calendar';
import {getWeekdayName} from '../../../domain/localTime';
import {usePanelStyle} from '../../PanelStyleContext';
import {PanelText} from '../../parts/PanelText';

interface CalendarGridProps {
  weeks: readonly (readonly (number | null)[])[];
  today: number;
  firstWeekday: number;
}

export function CalendarGrid({weeks, today, firstWeekday}: CalendarGridProps) {
  const {palette, controlRadius, metrics} = usePanelStyle();
  const markerSize = Math.min(19 * metrics.textScale, metrics.cellWidth / 3.4);
  const marker = {
    width: markerSize,
    height: markerSize,
    borderRadius: Math.min(controlRadius / 2, markerSize / 2),
    backgroundColor: palette.accent,
  };
  return (
    <View style={styles.grid}>
      <View style={styles.week}>
        {listWeekdays(firstWeekday).map(weekday => (
          <PanelText key={weekday} variant="caption" isSecondary style={styles.day}>
            {getWeekdayName(weekday)[0]}
          </PanelText>
        ))}
      </View>
      {weeks.map((days, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {days.map((day, dayIndex) =>
            day === today ? (
              <View key={dayIndex} style={styles.today}>
                <View style={[styles.marker, marker]} />
                <PanelText variant="caption" color={palette.onAccent} style={styles.todayText}>
                  {day}
                </PanelText>
              </View>
            ) : (
              <PanelText key={dayIndex} variant="caption" style={styles.day}>
                {day}
              </PanelText>
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flex: 1, marginHorizontal: -3},
  week: {flex: 1, flexDirection: 'row', alignItems: 'center'},
  day: {flex: 1, textAlign: 'center'},
  today: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  marker: {position: 'absolute'},
  todayText: {fontWeight: '700'},
});
