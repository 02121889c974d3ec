import {StyleSheet, View} from 'react-native';
import {useSliderValue} from '../../../components/useSliderValue';
import type {IconName} from '../../../domain/icon';
import {useDeviceState, useRuntime} from '../../../services/hooks';
import {rememberFlashlightLevel, setFlashlightLevel} from '../../../services/tiles/flashlight';
import {reportTileFailure} from '../../../services/tiles/runTileAction';
import {usePanelStyle} from '../../PanelStyleContext';
import {PanelSlider} from '../../parts/PanelSlider';
import {SliderTrack} from '../../parts/SliderTrack';
import {usePanelActions} from '../../usePanelActions';

/** Some cameras have over a hundred levels, which get a continuous track. */
const MAX_SEGMENT_COUNT = 6;

/** `icon` is drawn on a continuous track only. */
export function FlashlightLevels({height, icon}: {height: number; icon?: IconName}) {
  const runtime = useRuntime();
  const {report} = usePanelActions();
  const {palette, controlRadius} = usePanelStyle();
  const {level, maxLevel} = useDeviceState(({torch}) => ({
    level: torch?.isOn ? torch.level : 0,
    maxLevel: torch?.maxLevel ?? 1,
  }));
  const slider = useSliderValue({
    value: level,
    onChange: nextLevel =>
      report(
        reportTileFailure(runtime, 'flashlight', () => setFlashlightLevel(runtime, nextLevel)),
      ),
    onCommit: finalLevel => report(rememberFlashlightLevel(runtime, finalLevel)),
  });
  const borderRadius = Math.min(controlRadius, height * 0.3);

  return (
    <PanelSlider
      {...slider}
      label="Flashlight level"
      valueText={slider.value === 0 ? 'Off' : `${slider.value} of ${maxLevel}`}
      min={0}
      max={maxLevel}
      trackHeight={height}
    >
      {maxLevel > MAX_SEGMENT_COUNT ? (
        <SliderTrack fraction={slider.value / maxLevel} height={height} icon={icon} />
      ) : (
        <View style={[styles.segments, {height}]}>
          {Array.from({length: maxLevel}, (_, index) => {
            const backgroundColor = index < slider.value ? palette.accent : palette.track;
            return <View key={index} style={[styles.segment, {borderRadius, backgroundColor}]} />;
          })}
        </View>
      )}
    </PanelSlider>
  );
}

const styles = StyleSheet.create({
  segments: {flexDirection: 'row', gap: 3},
  segment: {flex: 1},
});
