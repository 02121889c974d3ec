import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatShortDate, getTimeOfDay, getTimeParts} from '../domain/localTime';
import {useDeviceState, useRuntime} from '../services/hooks';
import {openApp} from '../services/leavePanel';
import {usePanelStyle} from './PanelStyleContext';
import {PanelIconButton} from './parts/PanelIconButton';
import {PanelText} from './parts/PanelText';
import {CHIP_TARGET_OVERHANG} from './ProfileChip';
import {ProfileChips} from './ProfileChips';
import {usePanelActions} from './usePanelActions';

export const PanelHeader = memo(function Header({
  hasProfileChips = false,
}: {
  hasProfileChips?: boolean;
}) {
  const runtime = useRuntime();
  const {report} = usePanelActions();
  const {metrics} = usePanelStyle();
  const {time, date} = useDeviceState(({clock}) => ({
    time: clock && getTimeParts(getTimeOfDay(clock.localDateTime), clock.is24Hour).digits,
    date: clock && formatShortDate(clock.localDateTime),
  }));
  return (
    <View style={[styles.header, {paddingLeft: metrics.padding + 6}]}>
      <View accessible style={[styles.clock, !hasProfileChips && styles.fill]}>
        <PanelText variant="display" isTabular style={styles.time}>
          {time}
        </PanelText>
        <PanelText variant="body" isSecondary style={styles.date}>
          {date}
        </PanelText>
      </View>
      {hasProfileChips && (
        <View style={styles.chips}>
          <ProfileChips />
        </View>
      )}
      <PanelIconButton
        icon="edit-2"
        label="Edit layout"
        onPress={() => report(openApp(runtime, 'layout'))}
      />
      <PanelIconButton
        icon="settings"
        label="Sidelight settings"
        onPress={() => report(openApp(runtime, 'settings'))}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  header: {zIndex: 1, flexDirection: 'row', alignItems: 'center', padding: 6, paddingBottom: 2},
  fill: {flex: 1},
  chips: {flex: 1, marginLeft: 10, paddingBottom: CHIP_TARGET_OVERHANG},
  clock: {flexDirection: 'row', alignItems: 'baseline', gap: 8},
  time: {letterSpacing: -0.8},
  date: {flexShrink: 1},
});
