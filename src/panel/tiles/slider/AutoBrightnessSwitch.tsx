import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {useHaptics} from '../../../components/useHaptics';
import {useDeviceState, useRuntime} from '../../../services/hooks';
import {toggleAdaptiveBrightness} from '../../../services/tiles/sliders';
import {MIN_TOUCH_SIZE} from '../../../theme/dimensions';
import {usePanelStyle} from '../../PanelStyleContext';
import {PanelPressable} from '../../parts/PanelPressable';
import {PanelText} from '../../parts/PanelText';
import {usePanelActions} from '../../usePanelActions';

/** `isSmall` fits it into the badge line of a 2×1 card. */
export function AutoBrightnessSwitch({isSmall = false}: {isSmall?: boolean}) {
  const runtime = useRuntime();
  const {report} = usePanelActions();
  const performHaptic = useHaptics();
  const {palette, controlRadius} = usePanelStyle();
  const isAdaptive = useDeviceState(({display}) => display?.isAdaptive ?? false);
  const color = isAdaptive ? palette.onAccent : palette.text;
  const backgroundColor = isAdaptive ? palette.accent : palette.track;

  function toggle() {
    performHaptic('toggle');
    report(toggleAdaptiveBrightness(runtime));
  }

  return (
    <PanelPressable
      role="switch"
      label="Auto brightness"
      aria-checked={isAdaptive}
      onPress={toggle}
      pressedScale={0.9}
      style={isSmall ? styles.smallTarget : styles.target}
    >
      <View
        style={[
          styles.chip,
          isSmall ? styles.smallChip : styles.largeChip,
          {backgroundColor, borderRadius: controlRadius},
        ]}
      >
        {isAdaptive && <Icon name="check" size={isSmall ? 9 : 13} color={color} />}
        <PanelText variant={isSmall ? 'caption' : 'label'} color={color}>
          Auto
        </PanelText>
      </View>
    </PanelPressable>
  );
}

const styles = StyleSheet.create({
  target: {minWidth: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, justifyContent: 'center'},
  // It reaches past the card's corner, as far as the slider above it allows.
  smallTarget: {
    position: 'absolute',
    zIndex: 2,
    right: -4,
    bottom: -8,
    minWidth: 64,
    paddingTop: 3,
    paddingRight: 14,
    paddingBottom: 14,
    alignItems: 'flex-end',
  },
  chip: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center'},
  smallChip: {gap: 2, paddingHorizontal: 7, paddingVertical: 1},
  largeChip: {gap: 4, paddingHorizontal: 12, paddingVertical: 7},
});
