import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {useHaptics} from '../../../components/useHaptics';
import {useDeviceState, useRuntime} from '../../../services/hooks';
import {toggleAdaptiveBrightness} from '../../../services/tiles/sliders';
import {MIN_TOUCH_SIZE} from '../../../theme/dimensions';
import {usePanelStyle} from '../../PanelStyleContext';
import {PanelPressable} from '../../parts/PanelPressable';
import {PanelText} from '../../parts/PanelText';
import {usePanelActions} from '../../usePanelActions';

interface AutoBrightnessSwitchProps {
  /** The size of the drawn switch, which may be smaller than its target. */
  width: number;
  height: number;
  /** Positions the target, and the drawn switch in it. */
  style?: StyleProp<ViewStyle>;
}

export function AutoBrightnessSwitch({width, height, style}: AutoBrightnessSwitchProps) {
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
      style={[styles.target, style]}
    >
      <View style={[styles.shape, {width, height, backgroundColor, borderRadius: controlRadius}]}>
        <PanelText
          variant={width < MIN_TOUCH_SIZE ? 'caption' : 'title'}
          color={color}
          style={styles.name}
        >
          Auto
        </PanelText>
        <PanelText variant="caption" color={color} style={styles.state}>
          {isAdaptive ? 'On' : 'Off'}
        </PanelText>
      </View>
    </PanelPressable>
  );
}

const styles = StyleSheet.create({
  target: {minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE},
  shape: {alignItems: 'center', justifyContent: 'center'},
  name: {fontWeight: '600'},
  state: {marginTop: -2, fontWeight: '400'},
});
