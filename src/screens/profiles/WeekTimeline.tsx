import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {getIsoWeekday, getTimeOfDay} from '../../domain/localTime';
import {listWeekdays} from '../../domain/calendar';
import type {TimelineSegment} from '../../domain/profiles/weekTimeline';
import {getMinuteOfDay} from '../../domain/schedule';
import {useDeviceState} from '../../services/hooks';
import {SPACING} from '../../theme/dimensions';
import {getTimelineColor, ON_TIMELINE_COLOR} from './timelineColors';
import {DAY_LABEL_WIDTH, TIMELINE_MAX_FONT_SCALE, TimelineDay} from './TimelineDay';
import {useClockFormat} from './useClockFormat';
import {useProfiles} from './useProfiles';

/** Each label starts one quarter of the day. */
const HOUR_LABELS = {
  hour24: ['0:00', '6:00', '12:00', '18:00'],
  hour12: ['12 AM', '6 AM', '12 PM', '6 PM'],
};

export function WeekTimeline({timeline}: {timeline: readonly TimelineSegment[][]}) {
  const profiles = useProfiles();
  const {is24Hour, firstWeekday} = useClockFormat();
  const now = useDeviceState(({clock}) => clock?.localDateTime);
  const profilesById = useMemo(() => {
    const shownIds = new Set(timeline.flat().map(({profileId}) => profileId));
    return new Map(
      profiles
        .map(
          (profile, index) => [profile.id, {...profile, color: getTimelineColor(index)}] as const,
        )
        .filter(([id]) => shownIds.has(id)),
    );
  }, [profiles, timeline]);

  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.hours}>
        {HOUR_LABELS[is24Hour ? 'hour24' : 'hour12'].map(label => (
          <Text
            key={label}
            variant="caption"
            tone="secondary"
            maxFontSizeMultiplier={TIMELINE_MAX_FONT_SCALE}
            style={styles.hour}
          >
            {label}
          </Text>
        ))}
      </View>
      {listWeekdays(firstWeekday).map(day => (
        <TimelineDay
          key={day}
          isoWeekday={day}
          segments={timeline[day - 1] ?? []}
          profilesById={profilesById}
          nowMinute={now && getIsoWeekday(now) === day ? getMinuteOfDay(getTimeOfDay(now)) : null}
          is24Hour={is24Hour}
        />
      ))}
      <View aria-hidden style={styles.legend}>
        {[...profilesById.values()].map(({id, name, icon, color}) => (
          <View key={id} style={styles.legendItem}>
            <View style={[styles.swatch, {backgroundColor: color}]}>
              <Icon name={icon} size={11} color={ON_TIMELINE_COLOR} />
            </View>
            <Text variant="caption" tone="secondary" numberOfLines={1} style={styles.legendName}>
              {name}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: SPACING.xs, padding: SPACING.lg, paddingTop: SPACING.md},
  hours: {flexDirection: 'row', marginLeft: DAY_LABEL_WIDTH},
  hour: {flex: 1, fontSize: 11},
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    rowGap: 6,
    marginLeft: DAY_LABEL_WIDTH + 1,
    marginTop: SPACING.sm,
  },
  legendItem: {maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6},
  legendName: {flexShrink: 1},
  swatch: {width: 18, height: 18, alignItems: 'center', justifyContent: 'center', borderRadius: 6},
});
