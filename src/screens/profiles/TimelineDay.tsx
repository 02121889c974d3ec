import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {formatTime, getWeekdayName} from '../../domain/localTime';
import type {Profile} from '../../domain/profile';
import {getShortWeekdayName} from '../../domain/profiles/describeProfile';
import {formatMinuteOfDay} from '../../domain/profiles/timeOfDay';
import type {TimelineSegment} from '../../domain/profiles/weekTimeline';
import {DAY_MINUTES} from '../../domain/schedule';
import {useColors} from '../../theme/ColorsContext';
import {RADIUS} from '../../theme/dimensions';
import {ON_TIMELINE_COLOR} from './timelineColors';

export const DAY_LABEL_WIDTH = 40;
export const TIMELINE_MAX_FONT_SCALE = 1.25;

/** A shorter segment is narrower than its icon on a small phone. */
const MIN_MINUTES_FOR_ICON = 105;

export type ColoredProfile = Profile & {color: string};

interface TimelineDayProps {
  isoWeekday: number;
  segments: readonly TimelineSegment[];
  profilesById: ReadonlyMap<string, ColoredProfile>;
  /** The present minute of the day, for today only. */
  nowMinute: number | null;
  is24Hour: boolean;
}

const convertToPercent = (minuteCount: number) => `${(100 * minuteCount) / DAY_MINUTES}%` as const;

export const TimelineDay = memo(function Day({
  isoWeekday,
  segments,
  profilesById,
  nowMinute,
  is24Hour,
}: TimelineDayProps) {
  const colors = useColors();
  const isToday = nowMinute !== null;
  const descriptions = segments.map(({profileId, startMinute}) => {
    const time = formatTime(formatMinuteOfDay(startMinute), is24Hour);
    return `${profilesById.get(profileId)?.name} from ${time}`;
  });

  function renderSegment({profileId, startMinute, endMinute}: TimelineSegment) {
    const profile = profilesById.get(profileId);
    const minuteCount = endMinute - startMinute;
    const frame = {left: convertToPercent(startMinute), width: convertToPercent(minuteCount)};
    return (
      <View key={startMinute} style={[styles.segmentFrame, frame]}>
        <View style={[styles.segment, {backgroundColor: profile?.color}]}>
          {profile && minuteCount >= MIN_MINUTES_FOR_ICON && (
            <Icon name={profile.icon} size={11} color={ON_TIMELINE_COLOR} />
          )}
        </View>
      </View>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`${getWeekdayName(isoWeekday)}: ${descriptions.join(', ')}`}
      style={styles.row}
    >
      <Text
        variant="caption"
        tone={isToday ? 'primary' : 'secondary'}
        maxFontSizeMultiplier={TIMELINE_MAX_FONT_SCALE}
        style={[styles.name, isToday && styles.todayName]}
      >
        {getShortWeekdayName(isoWeekday)}
      </Text>
      <View style={styles.track}>
        {segments.map(renderSegment)}
        {isToday && (
          <View
            style={[
              styles.nowMarker,
              {
                left: convertToPercent(nowMinute),
                backgroundColor: colors.accent,
                borderColor: colors.surface,
              },
            ]}
          />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  name: {width: DAY_LABEL_WIDTH},
  todayName: {fontWeight: '700'},
  track: {flex: 1, height: 18},
  segmentFrame: {position: 'absolute', top: 0, bottom: 0, paddingHorizontal: 1},
  segment: {flex: 1, minWidth: 2, alignItems: 'center', justifyContent: 'center', borderRadius: 6},
  nowMarker: {
    position: 'absolute',
    top: -4,
    bottom: -4,
    width: 6,
    marginLeft: -3,
    borderWidth: 1.5,
    borderRadius: RADIUS.pill,
  },
});
