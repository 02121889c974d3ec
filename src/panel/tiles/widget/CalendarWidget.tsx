import {StyleSheet} from 'react-native';
import {getDayOfMonth, listMonthWeeks, listDaysOfWeek} from '../../../domain/calendar';
import type {TileSize} from '../../../domain/layout';
import {getIsoWeekday, getMonthName, getWeekdayName} from '../../../domain/localTime';
import {useDeviceState} from '../../../services/hooks';
import {PanelText} from '../../parts/PanelText';
import {CalendarGrid} from './CalendarGrid';
import {WidgetFrame} from './WidgetFrame';

export function CalendarWidget({size}: {size: TileSize}) {
  const {midnight, firstWeekday} = useDeviceState(({clock}) => ({
    midnight: clock && `${clock.localDateTime.slice(0, 10)}T00:00`,
    firstWeekday: clock?.firstWeekday ?? 1,
  }));
  if (midnight === undefined) {
    return <WidgetFrame tileKey="calendar" size={size} />;
  }
  const today = getDayOfMonth(midnight);
  const month = getMonthName(midnight);
  const weekday = getWeekdayName(getIsoWeekday(midnight));
  return (
    <WidgetFrame tileKey="calendar" size={size} description={`${weekday} ${today} ${month}`}>
      {size === '1x1' ? (
        <>
          <PanelText variant="label" isSecondary>
            {weekday.slice(0, 3)}
          </PanelText>
          <PanelText variant="display">{today}</PanelText>
          <PanelText variant="label" isSecondary>
            {month.slice(0, 3)}
          </PanelText>
        </>
      ) : (
        <>
          <PanelText variant="title" style={styles.month}>
            {month}
          </PanelText>
          <CalendarGrid
            weeks={
              size === '2x2'
                ? listMonthWeeks(midnight, firstWeekday)
                : [listDaysOfWeek(midnight, firstWeekday)]
            }
            today={today}
            firstWeekday={firstWeekday}
          />
        </>
      )}
    </WidgetFrame>
  );
}

const styles = StyleSheet.create({month: {marginLeft: 2, marginBottom: 4}});
