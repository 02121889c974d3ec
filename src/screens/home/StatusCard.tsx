import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Button, type ButtonProps} from '../../components/Button';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {useData} from '../../services/hooks';
import {SPACING} from '../../theme/dimensions';
import {ActiveProfileChip} from '../profiles/ActiveProfileChip';
import {PanelMiniature} from './PanelMiniature';
import {StatusHeader} from './StatusHeader';
import type {HomeStatus, PanelService} from './usePanelService';

/** At font scale 1. In a narrower window the status would not fit beside the miniature. */
const MIN_SIDE_BY_SIDE_WIDTH = 275;
/** Keeps the profile chip on one line. */
const MIN_DETAILS_WIDTH = 168;

export function StatusCard({service}: {service: PanelService}) {
  const {status, turnOn, turnOff, openPanel, checkAgain} = service;
  const side = useData(({handle}) => handle.side);
  const {width, fontScale} = useWindowDimensions();
  const isStacked = width < MIN_SIDE_BY_SIDE_WIDTH * fontScale;
  const ready = {
    message: `Swipe in from the ${side} edge to open your panel.`,
    action: {title: 'Open panel', onPress: openPanel},
  };
  const contentByStatus: Record<HomeStatus, {message: string; action: ButtonProps}> = {
    checking: ready,
    unknown: {
      message: "Android didn't say whether the panel is running.",
      action: {title: 'Check again', onPress: checkAgain},
    },
    running: ready,
    off: {...ready, message: 'Turn it on to bring back your edge handle.'},
    stopped: {
      message: 'Your phone closed it in the background.',
      action: {title: 'Restart', onPress: turnOn},
    },
    needsPermission: {
      message: 'Sidelight is no longer allowed to appear over other apps.',
      action: {title: 'Allow', onPress: turnOn},
    },
  };
  const {message, action} = contentByStatus[status];

  return (
    <Card style={[styles.card, !isStacked && styles.sideBySide]}>
      {status !== 'needsPermission' && (
        <PanelMiniature style={isStacked ? styles.wideMiniature : styles.miniature} />
      )}
      <View style={[styles.details, !isStacked && styles.besideMiniature]}>
        <StatusHeader status={status} onTurnOn={turnOn} onTurnOff={turnOff} />
        <Text tone="secondary" style={styles.message}>
          {message}
        </Text>
        <ActiveProfileChip />
        <Button {...action} variant="filled" isCompact />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {columnGap: SPACING.sm, padding: 10},
  sideBySide: {flexDirection: 'row'},
  miniature: {width: '38%', maxWidth: 150, flexShrink: 1, minHeight: 184},
  wideMiniature: {height: 184},
  besideMiniature: {flex: 1, minWidth: MIN_DETAILS_WIDTH},
  details: {paddingLeft: 6, paddingRight: SPACING.xs},
  message: {flexGrow: 1, marginBottom: SPACING.xs},
});
